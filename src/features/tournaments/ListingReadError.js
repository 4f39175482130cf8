import { ErrorState } from '../../components/ErrorState.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useTranslation } from '../../i18n/useTranslation.js';

/** Firestore Lite gives a server error and a lost connection the same code, so NetInfo decides. */
export function ListingReadError({ onRetry }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const message = isOnline ? t('tournaments.search.failed') : t('tournaments.search.offline');
  return <ErrorState isOffline={!isOnline} message={message} onRetry={onRetry} />;
}
