import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useRefetchOnFocus } from '@/api/useRefetchOnFocus';
import { Button, type ButtonProps } from '@/components/Button';
import { ChipRadioGroup } from '@/components/ChipRadioGroup';
import { Column } from '@/components/layout';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SCREEN_GUTTER, spacing } from '@/design/tokens';
import { useExploredArea } from '@/features/map/exploredArea';
import { useNearbyOrigin } from '@/features/map/useNearbyOrigin';
import { EventList } from './components/EventList';
import { EVENT_LIST_OPERATIONS, useNearbyEvents, useOwnEvents, type OwnEventFilter } from './eventQueries';

type OwnRole = 'joined' | 'host';
type Period = OwnEventFilter['period'];

const SEGMENTS = [
  { value: 'nearby', label: 'Nearby' },
  { value: 'joined', label: 'Joined' },
  { value: 'host', label: 'Hosting' },
] as const;

const PERIODS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past and cancelled' },
] as const;

const EMPTY_TEXTS = {
  nearby: {
    title: 'Nothing planned here yet',
    message: 'Be the first. Pick a place and a time, and people will find it.',
  },
  joined: {
    upcoming: { title: 'Nothing coming up', message: 'Join an event to meet a few people at once.' },
    past: { title: 'No past events', message: "Events you've been to are kept here." },
  },
  host: {
    upcoming: { title: "You're not hosting yet", message: 'A walk, a coffee or a game night is all it takes.' },
    past: { title: 'No past events', message: "Events you've hosted are kept here, ready to host again." },
  },
};

function NearbyEventList({ emptyAction }: { emptyAction: ButtonProps }) {
  const events = useNearbyEvents();
  const { isOwnPosition } = useNearbyOrigin();
  return (
    <EventList
      query={events}
      showsInvitations
      showsDistance={isOwnPosition}
      emptyState={{ ...EMPTY_TEXTS.nearby, icon: 'calendar', action: emptyAction }}
    />
  );
}

function OwnEventList({ role, period, emptyAction }: { role: OwnRole; period: Period; emptyAction: ButtonProps }) {
  const events = useOwnEvents({ role, period });
  return (
    <EventList
      query={events}
      showsInvitations={role === 'joined' && period === 'upcoming'}
      showsDistance
      emptyState={{ ...EMPTY_TEXTS[role][period], icon: role === 'host' ? 'megaphone' : 'ticket', action: emptyAction }}
    />
  );
}

export function EventsScreen() {
  const navigation = useNavigation();
  const { cityName } = useExploredArea();
  const [segment, setSegment] = useState<'nearby' | OwnRole>('nearby');
  const [period, setPeriod] = useState<Period>('upcoming');
  // No socket event announces another member's new event or the start of one.
  useRefetchOnFocus(EVENT_LIST_OPERATIONS);

  const openCreateEvent = () => navigation.navigate('CreateEvent');
  const hostAction: ButtonProps = { label: 'Host an event', icon: 'add', onPress: openCreateEvent };
  const browseAction: ButtonProps = { label: 'See events nearby', onPress: () => setSegment('nearby') };

  return (
    <Screen>
      <TabHeader title="Events" subtitle={`Around ${cityName ?? 'you'}`}>
        <Button label="Create" accessibilityLabel="Create event" icon="add" isCompact onPress={openCreateEvent} />
      </TabHeader>
      <Column gap="xs" style={styles.filters}>
        <SegmentedControl label="Events to show" options={SEGMENTS} value={segment} onChange={setSegment} />
        {segment !== 'nearby' && (
          <ChipRadioGroup label="Period" options={PERIODS} value={period} onChange={setPeriod} />
        )}
      </Column>
      {segment === 'nearby' ? (
        <NearbyEventList emptyAction={hostAction} />
      ) : (
        <OwnEventList
          key={`${segment}-${period}`}
          role={segment}
          period={period}
          emptyAction={segment === 'host' ? hostAction : browseAction}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ filters: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: spacing.md } });
