import { checkInFormSchema } from '@baulkline/domain';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useToast } from '../../components/ToastProvider.js';
import { useToastAction } from '../../components/useToastAction.js';
import { useValidation } from '../../hooks/useForm.js';
import { useToday } from '../../hooks/useToday.js';
import { createId } from '../../services/createId.js';
import { playHaptic } from '../../services/haptics.js';
import { useSync } from '../../sync/SyncProvider.js';
import { useLocalValue } from '../../sync/useLocalValue.js';

const INITIAL_VALUES = { score: 5, mood: null, note: '' };

/** A new check-in, kept on the phone until it is saved. `tournamentId` is null for a daily one. */
export function useCheckInDraft(tournamentId) {
  const { t } = useTranslation();
  const { engine } = useSync();
  const showToast = useToast();
  const today = useToday();
  const [draft, setDraft] = useLocalValue(`mindset/checkInDraft/${tournamentId ?? 'daily'}`);
  const values = draft ?? INITIAL_VALUES;
  const validation = useValidation({ schema: checkInFormSchema, values, namespace: 'mindset' });

  function discard() {
    validation.hideErrors();
    setDraft(undefined);
  }

  const save = useToastAction(async () => {
    const fields = validation.validate();
    if (!fields) {
      playHaptic('error');
      return;
    }
    const context = tournamentId ? 'pretournament' : 'daily';
    const record = { id: createId(), date: today, ...fields, context, tournamentId };
    await engine.saveRecords([{ collection: 'checkIns', record }]);
    discard();
    Keyboard.dismiss();
    playHaptic('success');
    showToast({ message: t('mindset.checkIn.saved') });
  });

  return {
    values,
    isStarted: draft !== undefined,
    getError: validation.getError,
    setValue: (name, value) =>
      setDraft((current = INITIAL_VALUES) => ({ ...current, [name]: value })),
    start: () => setDraft(INITIAL_VALUES),
    discard,
    save: save.run,
  };
}
