import { ScrollView } from 'react-native';

import { ErrorState } from '../../components/ErrorState.js';
import { listContentStyle } from '../../components/Screen.js';
import { Skeleton } from '../../components/Skeleton.js';
import { useFailureMessage } from '../../i18n/useFailureMessage.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { getFailureReason } from '../../services/failures.js';

/** Stands for a list with no rows: its loading state, its failure, or else `children`. */
export function QueryPlaceholder({ query, children }) {
  const { t } = useTranslation();
  const getFailureMessage = useFailureMessage();
  const isOffline = getFailureReason(query.error) === 'offline';
  return (
    <ScrollView contentContainerStyle={[listContentStyle, { flexGrow: 1 }]}>
      {query.isPending && <Skeleton />}
      {query.isLoadingError && (
        <ErrorState
          isOffline={isOffline}
          message={isOffline ? t('coach.threadsOffline') : getFailureMessage(query.error)}
          onRetry={() => query.refetch()}
        />
      )}
      {query.data !== undefined && children}
    </ScrollView>
  );
}
