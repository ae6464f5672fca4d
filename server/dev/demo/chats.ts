import { roundToNearestMinutes } from 'date-fns';
import { closeMissedMeetups } from '../../src/modules/meetups/meetup.service.ts';
import { acceptProposal, createProposal } from '../../src/modules/proposals/proposal.service.ts';
import { completeMeetup } from './checkins.ts';
import type { DemoContext } from './demoContext.ts';
import type { DemoMatches } from './matches.ts';
import type { MemberKey } from './memberDefinitions.ts';
import { sendMessages } from './messages.ts';
import type { PlaceKey } from './places.ts';
import { getPastContext, getRelativeTime } from './timeline.ts';

interface ProposalDefinition {
  proposer: MemberKey;
  place: PlaceKey;
  startsAt: Date;
  hoursAgo: number;
}

function sendProposal({ context, members, places }: DemoContext, matchId: string, proposal: ProposalDefinition) {
  const proposer = members[proposal.proposer];
  return createProposal(getPastContext(context, { hours: proposal.hoursAgo }), proposer.id, {
    matchId,
    placeId: places[proposal.place].id,
    startsAt: proposal.startsAt.toISOString(),
    bill: proposer.billPref,
  });
}

/** Sends a proposal that Sofia accepts at once. */
async function scheduleMeetup(demo: DemoContext, matchId: string, proposal: ProposalDefinition) {
  const { id } = await sendProposal(demo, matchId, proposal);
  const pastContext = getPastContext(demo.context, { hours: proposal.hoursAgo });
  const { meetup } = await acceptProposal(pastContext, demo.members.sofia.id, id);
  if (!meetup) throw new Error(`accepted proposal (${id}) has no meetup`);
  return { id: meetup.id };
}

async function createAinoChat(demo: DemoContext, matchId: string) {
  await sendMessages(demo, matchId, 238, [
    ['sofia', "Hi! I moved here last month and I'm still hunting for the best cinnamon bun."],
    ['aino', 'I have a shortlist. Shall we start at the top?'],
  ]);
  const completed = await scheduleMeetup(demo, matchId, {
    proposer: 'aino',
    place: 'cafeEkberg',
    startsAt: getRelativeTime(demo.context, -7, '10:30'),
    hoursAgo: 238,
  });
  await completeMeetup(demo, completed, ['sofia', 'aino']);

  await sendMessages(demo, matchId, 20, [
    ['aino', 'Last week was so much fun. Ready for bun number two?'],
    ['sofia', 'Always. You pick the place!'],
  ]);
  const startsAt = roundToNearestMinutes(demo.context.clock.now(), { nearestTo: 30, roundingMethod: 'ceil' });
  const open = await scheduleMeetup(demo, matchId, { proposer: 'aino', place: 'cafeAalto', startsAt, hoursAgo: 20 });
  await sendMessages(demo, matchId, 0, [
    ['aino', 'On the tram now'],
    ['aino', 'See you at the window table!'],
  ]);
  return { completed, open };
}

async function createLeoChat(demo: DemoContext, matchId: string) {
  const { context } = demo;
  await sendMessages(demo, matchId, 190, [['leo', 'I need someone to make me go to the gym. Interested?']]);
  const missed = await scheduleMeetup(demo, matchId, {
    proposer: 'leo',
    place: 'gym',
    startsAt: getRelativeTime(context, -5, '18:00'),
    hoursAgo: 190,
  });
  await closeMissedMeetups(getPastContext(context, { days: 3 }));
  await sendMessages(demo, matchId, 45, [
    ['leo', 'Well, neither of us made it. Dinner instead?'],
    ['sofia', 'Much more realistic.'],
  ]);
  const startsAt = getRelativeTime(context, 6, '18:00');
  await sendProposal(demo, matchId, { proposer: 'sofia', place: 'lasipalatsi', startsAt, hoursAgo: 45 });
  return { missed };
}

async function createPriyaChat(demo: DemoContext, matchId: string) {
  await sendMessages(demo, matchId, 70, [
    ['priya', 'You like books and I need to talk about an ending.'],
    ['sofia', 'No spoilers, I have forty pages left!'],
  ]);
  const startsAt = getRelativeTime(demo.context, 2, '11:00');
  const upcoming = await scheduleMeetup(demo, matchId, {
    proposer: 'priya',
    place: 'cafeEngel',
    startsAt,
    hoursAgo: 70,
  });
  await sendMessages(demo, matchId, 69, [['sofia', "Perfect, I'll have finished by then."]]);
  return { upcoming };
}

async function createJonasChat(demo: DemoContext, matchId: string): Promise<void> {
  await sendMessages(demo, matchId, 16, [
    ['jonas', 'Have you seen the glass pavilion at the end of the Esplanade?'],
    ['sofia', 'Only from the outside, in the rain.'],
    ['jonas', "It's better from the inside, with soup."],
  ]);
  const startsAt = getRelativeTime(demo.context, 4, '18:00');
  await sendProposal(demo, matchId, { proposer: 'jonas', place: 'kappeli', startsAt, hoursAgo: 16 });
}

/** Fills Sofia's unlocked chats, and returns the meetups that they lead to. */
export async function createChats(demo: DemoContext, matches: DemoMatches) {
  await createJonasChat(demo, matches.jonas.id);
  return {
    ...(await createAinoChat(demo, matches.aino.id)),
    ...(await createLeoChat(demo, matches.leo.id)),
    ...(await createPriyaChat(demo, matches.priya.id)),
  };
}
