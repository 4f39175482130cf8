import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { useTranslation } from '../i18n/useTranslation.js';

import { EmptyState } from './EmptyState.js';

export function ErrorState({ title, message, isOffline, onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={isOffline ? CloudOff : TriangleAlert}
      title={title ?? t(isOffline ? 'common.offlineTitle' : 'common.errorTitle')}
      message={message}
      action={{ label: t('common.retry'), icon: RotateCw, variant: 'secondary', onPress: onRetry }}
    />
  );
}
