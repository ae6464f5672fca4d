import type { Context } from '../../context.ts';
import type { Viewer } from '../profiles/viewer.ts';
import { eventErrors } from './event.errors.ts';
import { runWithLockedEvent } from './event.service.ts';
import { EventAttendee } from './eventAttendee.model.ts';
import { emitEventUpdate } from './eventNotification.service.ts';
import { getJoinRefusal, isParticipant } from './eventPolicy.ts';
import { assertNoRefusal } from './eventValidation.ts';

export function joinWaitlist(context: Context, viewer: Viewer, eventId: string): Promise<void> {
  return runWithLockedEvent(context, viewer.id, eventId, async (event) => {
    if (isParticipant(event) || event.attendanceStatus === 'waitlisted') return;
    const refusal = getJoinRefusal(event, viewer, context.clock.now());
    if (refusal !== 'full') {
      assertNoRefusal(refusal);
      const message = `attendeeCount (${event.attendeeCount}) is less than capacity (${event.capacity})`;
      throw eventErrors.create('event_not_full', message);
    }
    await EventAttendee.upsert({ eventId, profileId: viewer.id, status: 'waitlisted' });
    await emitEventUpdate(context, eventId);
  });
}
