import { View } from 'react-native';

import { Banner } from '../../components/Banner.js';
import { Spinner } from '../../components/Spinner.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { spacing } from '../../theme/tokens.js';

/** Does nothing during a fetch or after a failure, where PagingStatus offers the retry. */
export function loadNextPage(query) {
  if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
    query.fetchNextPage();
  }
}

/** Stands where the rows of an infinite `query` are loading or have failed to load. */
export function PagingStatus({ query, failureMessage }) {
  const { t } = useTranslation();
  const isLoading = query.isPending || query.isFetchingNextPage;
  if (!isLoading && !query.isLoadingError && !query.isFetchNextPageError) {
    return null;
  }
  const retry = () => (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch());
  return (
    <View style={{ paddingVertical: spacing.md }}>
      {isLoading ? (
        <Spinner />
      ) : (
        <Banner message={failureMessage} action={{ label: t('common.retry'), onPress: retry }} />
      )}
    </View>
  );
}
