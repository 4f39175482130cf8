import { FlashList } from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton.js';
import { colors, spacing } from '../../theme/tokens.js';

import { CoachReply, StreamingReply } from './CoachReply.js';
import { loadNextPage, PagingStatus } from './PagingStatus.js';
import { QuestionBubble } from './QuestionBubble.js';
import { UnsentMessage } from './UnsentMessage.js';

const getItemKey = (item) => item.id;
const getItemType = (item) => item.type;

function MessageItem({ item, unsentProps }) {
  switch (item.type) {
    case 'assistant':
      return <CoachReply text={item.text} hasInjuryNotice={item.hasInjuryNotice} />;
    case 'streaming':
      return <StreamingReply threadId={item.threadId} />;
    case 'unsent':
      return <UnsentMessage message={item.message} {...unsentProps} />;
    default:
      return <QuestionBubble text={item.text} />;
  }
}

/** `items` and `query` come from useConversation, and `scroll` from useFollowListEnd. */
export function MessageList({ items, query, scroll, unsentProps }) {
  const { t } = useTranslation();
  // One exchange reads from the top. A longer history opens at its end.
  const [positionOptions] = useState({ startRenderingFromBottom: items.length > 2 });
  return (
    <>
      <FlashList
        {...scroll.listProps}
        data={items}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <MessageItem item={item} unsentProps={unsentProps} />
          </View>
        )}
        ListHeaderComponent={
          <PagingStatus query={query} failureMessage={t('coach.historyFailed')} />
        }
        ListHeaderComponentStyle={styles.header}
        maintainVisibleContentPosition={positionOptions}
        onStartReached={() => loadNextPage(query)}
        onStartReachedThreshold={1}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
      {!scroll.isFollowing && (
        <IconButton
          icon={ArrowDown}
          label={t('coach.scrollToLatest')}
          isFilled
          style={styles.scrollButton}
          onPress={scroll.followEnd}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.screen },
  item: { paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
  scrollButton: {
    position: 'absolute',
    right: spacing.screen,
    bottom: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
  },
});
