import { closeReport } from '../../src/modules/admin/moderation.service.ts';
import { rejectPlaceSuggestion } from '../../src/modules/admin/suggestionReview.service.ts';
import { createBlock } from '../../src/modules/blocks/block.service.ts';
import { Message } from '../../src/modules/chat/message.model.ts';
import { unlockMatch } from '../../src/modules/matches/match.service.ts';
import type { ReportCreation } from '../../src/modules/reports/report.schemas.ts';
import { createReport } from '../../src/modules/reports/report.service.ts';
import { createSuggestion } from '../../src/modules/suggestions/suggestion.service.ts';
import type { DemoContext } from './demoContext.ts';
import { createMatch } from './matches.ts';
import type { MemberKey } from './memberDefinitions.ts';
import { sendMessages } from './messages.ts';
import { getPastContext } from './timeline.ts';

const PENDING_SUGGESTIONS = [
  ['samir', 24, { name: 'Railway Square ice rink', category: 'activity', lat: 60.1713, lng: 24.9441 }],
  ['helmi', 7, { name: 'Tervasaari dog park', category: 'park', lat: 60.1735, lng: 24.9683 }],
] as const;
const REJECTED_SUGGESTION = { name: 'My balcony', category: 'cafe', lat: 60.1642, lng: 24.9327 } as const;

async function sendReport(demo: DemoContext, reporter: MemberKey, hoursAgo: number, creation: ReportCreation) {
  const pastContext = getPastContext(demo.context, { hours: hoursAgo });
  const { id } = await createReport(pastContext, demo.members[reporter].id, creation);
  return { id };
}

/** Returns the id of the last message. */
async function createScamChat(demo: DemoContext): Promise<string> {
  const like = { intent: 'dating', place: 'musiikkitalo', hoursAgo: 6 } as const;
  const { id: threadId } = await createMatch(demo, 'ines', 'tomas', like);
  await unlockMatch(getPastContext(demo.context, { hours: like.hoursAgo }), demo.members.tomas.id, threadId);
  await sendMessages(demo, threadId, 4, [
    ['tomas', 'I have a spare front-row ticket for the concert.'],
    ['ines', 'Lovely! I can pay you at the door.'],
    ['tomas', 'Send me €80 today or it goes to someone else.'],
  ]);
  return (await Message.findOne({ where: { threadId }, order: [['sequence', 'DESC']], rejectOnEmpty: true })).id;
}

/** Gives Sofia a blocked member, and the moderators an open report of each kind. */
export async function createReports(demo: DemoContext, moderatorId: string, eventId: string) {
  const { context, members } = demo;
  const tomas = { targetType: 'profile', targetId: members.tomas.id } as const;
  const earlier = await sendReport(demo, 'lumi', 200, { ...tomas, reason: 'fake_profile', details: '' });
  await closeReport(getPastContext(context, { hours: 190 }), moderatorId, earlier.id, 'dismissed');

  const details = 'Seems to be here only to sell concert tickets.';
  const profile = await sendReport(demo, 'sofia', 24, { ...tomas, reason: 'spam', details });
  await createBlock(getPastContext(context, { hours: 24 }), members.sofia.id, tomas);
  const event = await sendReport(demo, 'nia', 9, {
    targetType: 'event',
    targetId: eventId,
    reason: 'safety_threat',
    details: "The ice there is thin this week, and there's no ladder.",
  });
  const message = await sendReport(demo, 'ines', 3, {
    targetType: 'message',
    targetId: await createScamChat(demo),
    reason: 'spam',
    details: 'He wants money before we have even met.',
  });
  return { profile, event, message };
}

export async function createSuggestions({ context, members }: DemoContext, moderatorId: string): Promise<void> {
  const { id } = await createSuggestion(getPastContext(context, { days: 3 }), members.anton.id, REJECTED_SUGGESTION);
  await rejectPlaceSuggestion(getPastContext(context, { days: 2 }), moderatorId, id);
  for (const [member, hours, suggestion] of PENDING_SUGGESTIONS) {
    await createSuggestion(getPastContext(context, { hours }), members[member].id, suggestion);
  }
}
