import { createSuggestion } from '../../src/modules/suggestions/suggestion.service.ts';
import type { FactoryTarget } from '../factories/factoryTarget.ts';
import { createTestOffer } from '../factories/offers.ts';
import { createTestProfile } from '../factories/profiles.ts';
import { createTestReport } from '../factories/reports.ts';
import { createTestModerator, createTestPartner } from '../factories/staff.ts';
import type { MemberFixture } from './memberFixture.ts';

export async function createStaffFixture(server: FactoryTarget, { members, ids, position }: MemberFixture) {
  const { placeId, messageId, eventId } = ids;
  const reporter = members.match;
  const suggestion = { ...position, name: 'Kulma', category: 'cafe' } as const;
  return {
    staff: {
      moderator: await createTestModerator(server),
      partner: await createTestPartner(server, { placeId }),
      otherPartner: await createTestPartner(server),
    },
    /** Not a caller, because restoring the database does not bring back a deleted file. */
    photoOwner: await createTestProfile(server),
    staffTargetIds: {
      offerId: (await createTestOffer(server, { placeId })).id,
      suggestionId: (await createSuggestion(server.context, reporter.id, suggestion)).id,
      messageReportId: (await createTestReport(server, { reporter, targetType: 'message', targetId: messageId })).id,
      eventReportId: (await createTestReport(server, { reporter, targetType: 'event', targetId: eventId })).id,
    },
  };
}
