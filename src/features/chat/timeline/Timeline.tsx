import { useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { KeyboardChatScrollView, KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Message, ThreadDetail } from '@/api/generated';
import { Column } from '@/components/layout';
import { loadNextPage, NextPageStatus } from '@/components/NextPageStatus';
import { QueryView } from '@/components/QueryView';
import { TextButton } from '@/components/TextButton';
import { SCREEN_GUTTER, spacing } from '@/design/tokens';
import { useOwnProfile } from '@/features/account/ownAccountQueries';
import { useMessageHistory } from '../messageQueries';
import { useOutboxMessages } from '../outbox/outboxStore';
import { RoundButton } from '../thread/RoundButton';
import { EmptyTimeline } from './EmptyTimeline';
import { buildTimelineItems } from './timelineItems';
import { TimelineRow } from './TimelineRow';
import { TimelineSkeleton } from './TimelineSkeleton';
import { TypingIndicator } from './TypingIndicator';
import { useMessageAnnouncements } from './useMessageAnnouncements';
import { useReadReceipt } from './useReadReceipt';
import { useTimelineScroll } from './useTimelineScroll';

const NO_MESSAGES: Message[] = [];

/**
 * A thread's messages, with the newest at the bottom. The list also holds the loading and empty states, because its
 * scroll view makes no room for a keyboard that opened before it was mounted.
 */
export function Timeline({ thread }: { thread: ThreadDetail }) {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const viewerId = useOwnProfile().id;
  const query = useMessageHistory(thread.id);
  const history = query.data ?? NO_MESSAGES;
  const outbox = useOutboxMessages(thread.id);
  const readReceipt = thread.partnerReadReceipt;
  const items = useMemo(
    () => buildTimelineItems({ history, outbox, viewerId, readReceipt }),
    [history, outbox, viewerId, readReceipt],
  );
  const { listRef, isAtEnd, scrollToEnd, trackScroll, trackInsets } = useTimelineScroll(outbox.at(-1)?.clientId);
  useReadReceipt(thread, history, isAtEnd);
  useMessageAnnouncements(thread, viewerId);

  const isEmpty = outbox.length === 0 && !query.hasNextPage && history.every(({ kind }) => kind === 'system');

  return (
    <Column isFlexible>
      <FlatList
        ref={listRef}
        inverted
        testID="timeline"
        data={items}
        initialNumToRender={20}
        renderItem={({ item }) => <TimelineRow {...item} viewerId={viewerId} isGroupChat={thread.kind === 'event'} />}
        renderScrollComponent={(props) => (
          <KeyboardChatScrollView {...props} inverted offset={insets.bottom} onContentInsetChange={trackInsets} />
        )}
        ListHeaderComponent={
          <View>
            <TypingIndicator threadId={thread.id} />
            {query.isRefetchError && (
              <TextButton label="Couldn't load new messages. Retry" onPress={() => void query.refetch()} />
            )}
          </View>
        }
        ListFooterComponent={
          <QueryView query={query} skeleton={<TimelineSkeleton />}>
            {() => (isEmpty ? <EmptyTimeline thread={thread} /> : <NextPageStatus query={query} />)}
          </QueryView>
        }
        // A placeholder is centred, except above the keyboard, which would lift it out of view.
        ListFooterComponentStyle={{ flexGrow: isKeyboardVisible ? 0 : 1 }}
        onEndReached={() => loadNextPage(query)}
        onEndReachedThreshold={0.3}
        onScroll={trackScroll}
        // A new message must not move what the member is reading further up.
        maintainVisibleContentPosition={isAtEnd ? undefined : { minIndexForVisible: 0 }}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {!isAtEnd && (
        <KeyboardStickyView offset={{ opened: insets.bottom }} style={styles.endButton}>
          <RoundButton
            icon="chevron-down"
            label="Go to the latest message"
            variant="inverse"
            badgeCount={thread.unreadCount}
            onPress={scrollToEnd}
          />
        </KeyboardStickyView>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_GUTTER, paddingVertical: spacing.md },
  endButton: { position: 'absolute', right: SCREEN_GUTTER, bottom: spacing.md },
});
