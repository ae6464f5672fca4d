import { useNavigation } from '@react-navigation/native';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { FlatList, StyleSheet, View } from 'react-native';
import type { ThreadSummary } from '@/api/generated';
import { Column } from '@/components/layout';
import { LoadFailureNotice } from '@/components/LoadFailureNotice';
import { loadNextPage, NextPageStatus } from '@/components/NextPageStatus';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SCREEN_GUTTER, spacing } from '@/design/tokens';
import { scaleWithText } from '@/design/typography';
import { getThreadTitle } from '../chatLabels';
import { LockBadge } from '../LockBadge';
import { ThreadAvatar } from '../ThreadAvatar';

const AVATAR_SIZE = 66;

function NewMatchTile({ thread }: { thread: ThreadSummary }) {
  const navigation = useNavigation();
  const name = getThreadTitle(thread);
  return (
    <Touchable
      aria-label={`${name}, new match, chat locked`}
      onPress={() => navigation.navigate('Chat', { threadId: thread.id })}
      style={[styles.tile, { maxWidth: scaleWithText(AVATAR_SIZE) }]}
    >
      <View style={styles.avatar}>
        <ThreadAvatar thread={thread} size={AVATAR_SIZE} />
        <View style={styles.lock}>
          <LockBadge size={24} />
        </View>
      </View>
      <Text variant="smallBold" align="center" numberOfLines={1}>
        {name}
      </Text>
    </Touchable>
  );
}

/** The matches whose chats are still locked. */
export function NewMatches({ query }: { query: UseInfiniteQueryResult<ThreadSummary[]> }) {
  if (!query.data) return <LoadFailureNotice query={query} title="Couldn't load new matches" />;
  if (query.data.length === 0) return null;
  return (
    <Column gap="sm">
      <SectionHeader title="New matches" />
      <FlatList
        horizontal
        data={query.data}
        renderItem={({ item }) => <NewMatchTile thread={item} />}
        onEndReached={() => loadNextPage(query)}
        ListFooterComponent={<NextPageStatus query={query} />}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.listContent}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -SCREEN_GUTTER },
  listContent: { gap: spacing.md, paddingHorizontal: SCREEN_GUTTER },
  tile: { gap: 6 },
  avatar: { alignSelf: 'center' },
  lock: { position: 'absolute', right: -spacing.xxs, bottom: -spacing.xxs },
});
