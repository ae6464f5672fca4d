import type { Context } from '../../src/context.ts';
import { createLike } from '../../src/modules/likes/like.service.ts';
import { unlockMatch } from '../../src/modules/matches/match.service.ts';
import { unmatchPartner } from '../../src/modules/matches/matchEnding.service.ts';
import type { SingleIntent } from '../../src/modules/profiles/profile.schemas.ts';
import type { DemoContext } from './demoContext.ts';
import type { MemberKey } from './memberDefinitions.ts';
import type { PlaceKey } from './places.ts';
import { mapRecordSequentially } from './records.ts';
import { getPastContext } from './timeline.ts';

interface LikeDefinition {
  intent: SingleIntent;
  place: PlaceKey;
  hoursAgo: number;
}

/** Sofia's matches, by partner. */
const MATCHES = {
  viktor: { intent: 'friends', place: 'lasipalatsi', hoursAgo: 400 },
  aino: { intent: 'friends', place: 'cafeAalto', hoursAgo: 240 },
  leo: { intent: 'friends', place: 'gym', hoursAgo: 200 },
  priya: { intent: 'friends', place: 'cafeEngel', hoursAgo: 120 },
  jonas: { intent: 'dating', place: 'kaisaniemi', hoursAgo: 50 },
  noor: { intent: 'friends', place: 'esplanade', hoursAgo: 30 },
  elias: { intent: 'friends', place: 'cafeAalto', hoursAgo: 20 },
  zara: { intent: 'dating', place: 'musiikkitalo', hoursAgo: 3 },
} satisfies Partial<Record<MemberKey, LikeDefinition>>;

const UNLOCKS = [
  ['aino', 'sofia'],
  ['leo', 'leo'],
  ['priya', 'priya'],
  ['jonas', 'jonas'],
] as const;

const UNANSWERED_LIKES: [from: MemberKey, to: MemberKey, like: LikeDefinition][] = [
  ['oskar', 'sofia', { intent: 'dating', place: 'kaisaniemi', hoursAgo: 40 }],
  ['amara', 'sofia', { intent: 'friends', place: 'kaisaniemi', hoursAgo: 22 }],
  ['mei', 'sofia', { intent: 'friends', place: 'musiikkitalo', hoursAgo: 5 }],
  ['mateo', 'sofia', { intent: 'dating', place: 'cafeAalto', hoursAgo: 1 }],
  ['nia', 'aino', { intent: 'friends', place: 'runningRoute', hoursAgo: 9 }],
  ['emma', 'aino', { intent: 'friends', place: 'cafeAalto', hoursAgo: 2 }],
  ['lucia', 'mateo', { intent: 'dating', place: 'cafeAalto', hoursAgo: 6 }],
  ['robin', 'elias', { intent: 'friends', place: 'cafeAalto', hoursAgo: 7 }],
  ['iida', 'venla', { intent: 'friends', place: 'library', hoursAgo: 4 }],
];

export type DemoMatches = Record<keyof typeof MATCHES, { id: string }>;

function getLikeContext({ context }: DemoContext, { hoursAgo }: LikeDefinition): Context {
  return getPastContext(context, { hours: hoursAgo });
}

function sendLike(demo: DemoContext, from: MemberKey, to: MemberKey, like: LikeDefinition) {
  return createLike(getLikeContext(demo, like), demo.members[from].id, {
    kind: 'like',
    profileId: demo.members[to].id,
    intent: like.intent,
    placeId: demo.places[like.place].id,
  });
}

export async function createMatch(demo: DemoContext, member: MemberKey, partner: MemberKey, like: LikeDefinition) {
  await sendLike(demo, member, partner, like);
  const { match } = await sendLike(demo, partner, member, like);
  if (!match) throw new Error(`mutual likes with partner (${partner}) created no match`);
  return { id: match.id };
}

export async function createLikesAndMatches(demo: DemoContext): Promise<DemoMatches> {
  const { context, members } = demo;
  const matches = await mapRecordSequentially(MATCHES, (partner) =>
    createMatch(demo, 'sofia', partner, MATCHES[partner]),
  );
  for (const [partner, payer] of UNLOCKS) {
    await unlockMatch(getLikeContext(demo, MATCHES[partner]), members[payer].id, matches[partner].id);
  }
  await unmatchPartner(getPastContext(context, { days: 12 }), members.sofia.id, matches.viktor.id);
  for (const [from, to, like] of UNANSWERED_LIKES) await sendLike(demo, from, to, like);
  return matches;
}
