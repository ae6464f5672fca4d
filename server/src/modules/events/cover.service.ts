import { Op } from 'sequelize';
import type { MemberCaller } from '../auth/auth.guards.ts';
import { replaceAttachments } from '../media/media.service.ts';
import { Event } from './event.model.ts';

export type HostCaller = Pick<MemberCaller, 'accountId' | 'viewer'>;

/** A host's events can share a cover ("Host again"), which stays attached while any of them uses it. */
export async function replaceCover(
  { accountId, viewer }: HostCaller,
  eventId: string,
  previousKey: string | null,
  key: string | null,
): Promise<void> {
  if (key === previousKey) return;
  const otherEvents = await Event.findAll({
    attributes: ['coverKey'],
    where: { hostId: viewer.id, id: { [Op.ne]: eventId } },
  });
  const otherKeys = otherEvents.map(({ coverKey }) => coverKey);
  const listKeysWith = (ownKey: string | null) => [...otherKeys, ownKey].filter((coverKey) => coverKey !== null);
  await replaceAttachments(accountId, listKeysWith(previousKey), listKeysWith(key));
}
