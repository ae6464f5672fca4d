import { createCheckin } from '../../src/modules/meetups/checkin.service.ts';
import { Meetup } from '../../src/modules/meetups/meetup.model.ts';
import { getPublishedPlace } from '../../src/modules/places/place.service.ts';
import type { DemoContext } from './demoContext.ts';
import type { MemberKey } from './memberDefinitions.ts';
import { getContextAt } from './timeline.ts';

/** Checks the members in at the meetup's place and start time. */
export async function completeMeetup(
  { context, members }: DemoContext,
  where: { id: string } | { eventId: string },
  memberKeys: MemberKey[],
): Promise<void> {
  const { id, placeId, startsAt } = await Meetup.findOne({ where, rejectOnEmpty: true });
  const { lat, lng } = await getPublishedPlace(placeId);
  for (const key of memberKeys) await createCheckin(getContextAt(context, startsAt), members[key].id, id, { lat, lng });
}
