import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../components/ErrorState.js';
import { useFailureMessage } from '../../i18n/useFailureMessage.js';
import { getFailureReason } from '../../services/failures.js';

/** Shown when listings cannot be read. A null `error` means that the phone is offline. */
export function ListingReadError({ error, onRetry }) {
  const { t } = useTranslation();
  const getFailureMessage = useFailureMessage();
  const isOffline = !error || getFailureReason(error) === 'offline';
  const message = isOffline ? t('tournaments.search.offline') : getFailureMessage(error);
  return <ErrorState isOffline={isOffline} message={message} onRetry={onRetry} />;
}
