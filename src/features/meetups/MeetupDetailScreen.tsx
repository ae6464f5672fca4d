import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import type { MeetupDetail } from '@/api/generated';
import { HeroHeader, useHeroScroll } from '@/components/HeroHeader';
import { HeroPanel } from '@/components/HeroPanel';
import { getVisibleData, QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { spacing } from '@/design/tokens';
import { MeetupActionBar } from './components/MeetupActionBar';
import { MeetupHeading } from './components/MeetupHeading';
import { MeetupMap } from './components/MeetupMap';
import { MeetupMenu } from './components/MeetupMenu';
import { MeetupShortcuts } from './components/MeetupShortcuts';
import { MeetupStatusNotice } from './components/MeetupStatusNotice';
import { MeetupTerms } from './components/MeetupTerms';
import { SafetyShareNotice } from './components/SafetyShareNotice';
import { getMeetupQuery } from './meetupQueries';

const HERO_HEIGHT = 216;

function MeetupContent({ meetup, onScroll }: { meetup: MeetupDetail } & Pick<ScrollViewProps, 'onScroll'>) {
  return (
    <>
      <ScrollView onScroll={onScroll} scrollEventThrottle={16} contentContainerStyle={styles.content}>
        <HeroPanel heroHeight={HERO_HEIGHT} hero={<MeetupMap meetup={meetup} />}>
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
  const query = useQuery(getMeetupQuery(route.params.meetupId));
  const visibleMeetup = getVisibleData(query);
  const { isHeroHidden, onScroll } = useHeroScroll(HERO_HEIGHT);
  return (
    <Screen>
      <QueryView query={query} skeleton={<MeetupSkeleton />}>
        {(meetup) => <MeetupContent meetup={meetup} onScroll={onScroll} />}
      </QueryView>
      <HeroHeader title="Meetup" isHeroHidden={isHeroHidden}>
        {visibleMeetup && <MeetupMenu meetup={visibleMeetup} isFloating={!isHeroHidden} />}
      </HeroHeader>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: spacing.lg } });
