import { createBlock } from '../../src/modules/blocks/block.service.ts';
import { createReport } from '../../src/modules/reports/report.service.ts';
import { createSuggestion } from '../../src/modules/suggestions/suggestion.service.ts';
import type { DemoContext } from './demoContext.ts';
import { getPastContext } from './timeline.ts';

/** Gives Sofia a blocked member, and the moderators a report and a place suggestion. */
export async function createModerationHistory({ context, members }: DemoContext): Promise<void> {
  const pastContext = getPastContext(context, { days: 1 });
  const target = { targetType: 'profile', targetId: members.tomas.id } as const;
  const details = 'Seems to be here only to sell concert tickets.';
  await createReport(pastContext, members.sofia.id, { ...target, reason: 'spam', details });
  await createBlock(pastContext, members.sofia.id, target);
  await createSuggestion(pastContext, members.samir.id, {
    name: 'Railway Square ice rink',
    category: 'activity',
    lat: 60.1713,
    lng: 24.9441,
  });
}
