import { LISTING_STATUSES, selectListingsByStatus } from '@baulkline/domain';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FilePen from 'lucide-react-native/icons/file-pen';
import Trophy from 'lucide-react-native/icons/trophy';
import { useMemo } from 'react';

import { Banner, OfflineBanner } from '../../components/Banner.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ErrorState } from '../../components/ErrorState.js';
import { Screen } from '../../components/Screen.js';
import { SectionedList } from '../../components/SectionedList.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { Skeleton } from '../../components/Skeleton.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useToday } from '../../hooks/useToday.js';
import { useFailureMessage } from '../../i18n/useFailureMessage.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { getFailureReason } from '../../services/failures.js';
import { usePullToRefresh } from '../../sync/usePullToRefresh.js';

import { ButtonPair } from './ButtonPair.js';
import { ListingCard } from './ListingCard.js';
import { PublishAllButton } from './PublishAllButton.js';
import { useListings } from './useListings.js';

const EMPTY_ICONS = { draft: FilePen, published: Trophy, withdrawn: EyeOff };

function EmptyList({ query, status }) {
  const { t } = useTranslation();
  const getFailureMessage = useFailureMessage();
  if (query.data) {
    return (
      <EmptyState
        icon={EMPTY_ICONS[status]}
        title={t(`listings.empty.${status}.title`)}
        message={t(`listings.empty.${status}.message`)}
      />
    );
  }
  const isOffline = getFailureReason(query.error) === 'offline';
  return query.isFetching ? (
    <Skeleton count={4} height={96} />
  ) : (
    <ErrorState
      isOffline={isOffline}
      message={isOffline ? t('listings.needsConnection') : getFailureMessage(query.error)}
      onRetry={() => query.refetch()}
    />
  );
}

function OutOfDateBanner({ query }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const retry = { label: t('common.retry'), onPress: () => query.refetch() };
  return isOnline && query.isError ? (
    <Banner message={t('listings.outOfDate')} action={retry} />
  ) : (
    <OfflineBanner message={t('listings.offline')} />
  );
}

/** The route's optional `status` selects the list, so that the form can return to its listing. */
export function MyListingsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const today = useToday();
  const query = useListings();
  const refresh = usePullToRefresh(query.refetch);
  const status = route.params?.status ?? 'published';
  const selectStatus = (value) => navigation.setParams({ status: value });
  const { upcoming, finished } = useMemo(
    () => selectListingsByStatus(query.data ?? [], status, today),
    [query.data, status, today],
  );

  const header = (
    <>
      <SegmentedControl
        label={t('listings.status')}
        options={LISTING_STATUSES.map((value) => ({
          value,
          label: t(`listings.statuses.${value}`),
        }))}
        value={status}
        onChange={selectStatus}
      />
      {query.data && <OutOfDateBanner query={query} />}
      {status === 'draft' && upcoming.length > 1 && (
        <PublishAllButton drafts={upcoming} onPublished={() => selectStatus('published')} />
      )}
    </>
  );
  const footer = (
    <ButtonPair
      secondary={{
        label: t('listings.pasteRows'),
        onPress: () => navigation.navigate('ListingImport'),
      }}
      primary={{
        label: t('listings.newListing'),
        onPress: () => navigation.navigate('ListingForm'),
      }}
    />
  );

  return (
    <Screen title={t('listings.title')} isScrollable={false} footer={footer}>
      <SectionedList
        sections={Object.entries({ upcoming, finished }).map(([name, items]) => ({
          title: t(`listings.${name}`, { total: items.length }),
          items,
          renderItem: (listing) => <ListingCard listing={listing} />,
        }))}
        header={header}
        empty={<EmptyList query={query} status={status} />}
        refresh={refresh}
      />
    </Screen>
  );
}
