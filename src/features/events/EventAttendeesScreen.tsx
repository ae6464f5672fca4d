import type { StaticScreenProps } from '@react-navigation/native';
import { Hint } from '@/components/Hint';
import { Column } from '@/components/layout';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScrollBody } from '@/components/ScrollBody';
import { SkeletonRows } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { joinDetails } from '@/lib/text';
import { ATTENDEE_AVATAR_SIZE, AttendeeRow } from './components/AttendeeRow';
import { formatAttendeeCount } from './eventLabels';
import { useEvent } from './eventQueries';

export function EventAttendeesScreen({ route }: StaticScreenProps<{ eventId: string }>) {
  const query = useEvent(route.params.eventId);
  return (
    <Screen>
      <ScreenHeader title="Who's going" />
      <ScrollBody onRefresh={query.refetch}>
        <QueryView query={query} skeleton={<SkeletonRows leadingSize={ATTENDEE_AVATAR_SIZE} />}>
          {(event) => (
            <Column gap="md">
              <Column>
                <Text variant="section">{event.title}</Text>
                <Text variant="small" color="textSecondary">
                  {joinDetails(
                    formatAttendeeCount(event),
                    event.waitlistCount > 0 && `${event.waitlistCount} on the waitlist`,
                  )}
                </Text>
              </Column>
              {event.attendees.map((attendee) => (
                <AttendeeRow key={attendee.id} event={event} attendee={attendee} />
              ))}
              {event.actions.canJoin && event.attendees.length < event.attendeeCount && (
                <Hint icon="eye-off-outline" text="Some people are only shown to those who have joined." />
              )}
            </Column>
          )}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
