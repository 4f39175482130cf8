import { FlashList } from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton.js';
import { useTranslation } from '../../i18n/useTranslation.js';
import { colors, spacing } from '../../theme/tokens.js';

import { CoachReply, StreamingReply } from './CoachReply.js';
import { loadNextPage, PagingStatus } from './PagingStatus.js';
import { QuestionBubble } from './QuestionBubble.js';
import { UnsentMessage } from './UnsentMessage.js';

// FlashList opens at the top of its last item, which would hide the end of a long reply.
const END_ITEM = { type: 'end', id: 'end' };

// A reply can fill the screen, and the default margin would render several more as the thread opens.
const DRAW_DISTANCE = 120;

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
    case 'user':
      return <QuestionBubble text={item.text} />;
    default:
      return null;
  }
}

/** `items` and `query` come from useConversation, and `scroll` from useFollowListEnd. */
export function MessageList({ items, query, scroll, unsentProps }) {
  const { t } = useTranslation();
  // One exchange reads from the top. A longer history opens at its end.
  const [positionOptions] = useState({ startRenderingFromBottom: items.length > 2 });
  const data = useMemo(() => [...items, END_ITEM], [items]);
  return (
    <>
      <FlashList
        {...scroll.listProps}
        data={data}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        drawDistance={DRAW_DISTANCE}
        renderItem={({ item }) => (
          <View style={item === END_ITEM ? styles.end : styles.item}>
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
  end: { height: 1 },
  scrollButton: {
    position: 'absolute',
    right: spacing.screen,
    bottom: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
  },
});
