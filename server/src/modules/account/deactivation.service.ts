import type { Context } from '../../context.ts';
import { revokeAccountSessions } from '../auth/session.service.ts';
import { withdrawFromAllEvents } from '../events/eventSafety.service.ts';
import { cancelMemberMeetupsAndProposals } from '../matches/matchEnding.service.ts';
import { visibilityUpdateEvent } from '../profiles/profile.events.ts';
import type { Profile } from '../profiles/profile.model.ts';
import { selectRelatedMemberIds } from './deactivation.queries.ts';

export async function emitVisibilityUpdate(context: Context, profileId: string): Promise<void> {
  context.realtime.emit(visibilityUpdateEvent, await selectRelatedMemberIds(context, profileId), {});
}

/** What suspension and deletion share. The caller holds the profile's lock, and marks it in the same transaction. */
export async function deactivateProfile(context: Context, { id, authId }: Profile): Promise<void> {
  await emitVisibilityUpdate(context, id);
  await cancelMemberMeetupsAndProposals(context, id);
  await withdrawFromAllEvents(context, id);
  if (authId) await revokeAccountSessions(context, authId);
}
