import { createThread } from '../../src/modules/chat/thread.service.ts';
import { Like } from '../../src/modules/likes/like.model.ts';
import { Match } from '../../src/modules/matches/match.model.ts';
import { sortMatchMembers } from '../../src/modules/matches/partner.ts';
import type { PlaceSummary } from '../../src/modules/places/place.schemas.ts';
import type { SingleIntent } from '../../src/modules/profiles/profile.schemas.ts';
import type { FactoryTarget } from './factoryTarget.ts';
import { createTestPlace } from './places.ts';
import { createTestProfile, type TestMember } from './profiles.ts';

export interface TestMatch {
  /** Also the id of the match's thread. */
  id: string;
  members: [TestMember, TestMember];
  place: PlaceSummary;
}

interface LikeOptions {
  intent?: SingleIntent;
  place?: PlaceSummary;
}

/** Inserts only the like: it checks no context, and creates no match or notification. */
export function createTestLike(
  { context }: FactoryTarget,
  liker: { id: string },
  recipient: { id: string },
  { intent = 'friends', place }: LikeOptions = {},
): Promise<Like> {
  return Like.create({
    fromId: liker.id,
    toId: recipient.id,
    kind: 'like',
    intent,
    placeId: place?.id,
    createdAt: context.clock.now(),
  });
}

/** An active match with both likes and an empty thread. `isUnlocked` charges nobody. */
export async function createTestMatch(
  server: FactoryTarget,
  options: LikeOptions & { members?: TestMatch['members']; isUnlocked?: boolean } = {},
): Promise<TestMatch> {
  const { intent = 'friends', isUnlocked = false } = options;
  const place = options.place ?? (await createTestPlace(server));
  const [first, second] = options.members ?? [
    await createTestProfile(server),
    await createTestProfile(server, { firstName: 'Mateo', gender: 'man' }),
  ];
  await createTestLike(server, first, second, { intent, place });
  await createTestLike(server, second, first, { intent, place });
  const { id } = await Match.create({
    ...sortMatchMembers(first.id, second.id),
    placeId: place.id,
    intent,
    status: 'active',
    chatUnlocked: isUnlocked,
    unlockedBy: isUnlocked ? first.id : null,
    createdAt: server.context.clock.now(),
  });
  await createThread(server.context, { id, kind: 'match', memberIds: [first.id, second.id] });
  return { id, members: [first, second], place };
}
