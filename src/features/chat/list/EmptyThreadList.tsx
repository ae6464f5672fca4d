import { useNavigation } from '@react-navigation/native';
import type { ThreadKind, ThreadSummary } from '@/api/generated';
import { EmptyState } from '@/components/EmptyState';
import { useExploreMapAction } from '@/features/map/useExploreMapAction';
import { getThreadTitle } from '../chatLabels';

export type ThreadFilter = ThreadKind | 'all';

export function EmptyThreadList({ filter, newMatch }: { filter: ThreadFilter; newMatch: ThreadSummary | undefined }) {
  const navigation = useNavigation();
  const exploreMapAction = useExploreMapAction();
  const openEvents = () => navigation.navigate('Tabs', { screen: 'Events' }, { pop: true });

  if (filter === 'event') {
    return (
      <EmptyState
        isCompact
        icon="people"
        title="No event groups yet"
        message="Every event has a group chat. Join one, or host your own."
        action={{ label: 'Find an event', icon: 'calendar', onPress: openEvents }}
      />
    );
  }
  if (newMatch) {
    return (
      <EmptyState
        isCompact
        icon="chatbubble-ellipses"
        title="Your first chat is waiting"
        message="Unlock a new match to say hello and plan a meetup."
        action={{
          label: `Start with ${getThreadTitle(newMatch)}`,
          onPress: () => navigation.navigate('Chat', { threadId: newMatch.id }),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon="chatbubble-ellipses"
      title="No chats yet"
      message="Pick a place and like someone who's going. When they like you back, you'll plan it here."
      action={exploreMapAction}
    />
  );
}
