import type { StaticScreenProps } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import type { MeetupDetail } from '@/api/generated';
import { HeroPanel } from '@/components/HeroPanel';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { FloatingHeader } from '@/components/ScreenHeader';
import { Skeleton } from '@/components/Skeleton';
import { spacing } from '@/design/tokens';
import { PlaceMap } from '@/features/places/PlaceMap';
import { MeetupActionBar } from './components/MeetupActionBar';
import { MeetupHeading } from './components/MeetupHeading';
import { MeetupShortcuts } from './components/MeetupShortcuts';
import { MeetupStatusNotice } from './components/MeetupStatusNotice';
import { MeetupTerms } from './components/MeetupTerms';
import { SafetyShareNotice } from './components/SafetyShareNotice';
import { useMeetup } from './meetupQueries';

const HERO_HEIGHT = 216;

function MeetupContent({ meetup }: { meetup: MeetupDetail }) {
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <HeroPanel
          heroHeight={HERO_HEIGHT}
          hero={<PlaceMap place={meetup.place} radiusMeters={meetup.checkinRadiusMeters} />}
        >
          <MeetupHeading meetup={meetup} />
          <MeetupStatusNotice meetup={meetup} />
          <MeetupTerms meetup={meetup} />
          <MeetupShortcuts meetup={meetup} />
          <SafetyShareNotice meetup={meetup} />
        </HeroPanel>
      </ScrollView>
      <MeetupActionBar meetup={meetup} />
    </>
  );
}

function MeetupSkeleton() {
  return (
    <HeroPanel heroHeight={HERO_HEIGHT} hero={null}>
      <Skeleton width="35%" height={12} />
      <Skeleton width="60%" height={28} />
      <Skeleton height={190} />
      <Skeleton height={66} />
    </HeroPanel>
  );
}

export function MeetupDetailScreen({ route }: StaticScreenProps<{ meetupId: string }>) {
  const query = useMeetup(route.params.meetupId);
  return (
    <Screen>
      <QueryView query={query} skeleton={<MeetupSkeleton />}>
        {(meetup) => <MeetupContent key={meetup.id} meetup={meetup} />}
      </QueryView>
      <FloatingHeader />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: spacing.lg } });
