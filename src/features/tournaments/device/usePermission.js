import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useDialog } from '../../../components/DialogProvider.js';
import { useTranslation } from '../../../i18n/useTranslation.js';
import { useServices } from '../../../services/ServicesContext.js';
import { useLocalValue } from '../../../sync/useLocalValue.js';

/**
 * The permission of the "calendar" or "push" service. `status` is "granted", "denied" or
 * "undetermined", and undefined until it has been read. `ensureGranted()` explains the need before
 * the system prompt, and resolves to whether the permission is granted.
 */
export function usePermission(serviceName) {
  const { t } = useTranslation();
  const dialog = useDialog();
  const queryClient = useQueryClient();
  const service = useServices()[serviceName];
  // After one refusal Android still offers to ask again, which looks like never having asked.
  const [wasRefused, setWasRefused] = useLocalValue(`wasPermissionRefused/${serviceName}`);
  const queryKey = ['permission', serviceName];
  // Always stale, so that a change in the phone's settings is read on the next foreground.
  const { data } = useQuery({ queryKey, queryFn: () => service.getPermission(), staleTime: 0 });

  async function ensureGranted() {
    if ((await service.getPermission()) === 'granted') {
      return true;
    }
    const isAccepted = await dialog.confirm({
      title: t(`tournaments.permissions.${serviceName}.title`),
      message: t(`tournaments.permissions.${serviceName}.reason`),
      confirmLabel: t('common.continue'),
      cancelLabel: t('tournaments.permissions.notNow'),
    });
    if (!isAccepted) {
      return false;
    }
    const channelName = t('tournaments.reminder.settingsTitle');
    const answer = await service.requestPermission({ channelName });
    queryClient.setQueryData(queryKey, answer);
    setWasRefused(answer !== 'granted');
    return answer === 'granted';
  }

  return { status: data === 'undetermined' && wasRefused ? 'denied' : data, ensureGranted };
}
