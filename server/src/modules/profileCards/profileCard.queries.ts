import type { Context } from '../../context.ts';
import { buildEventAccessCondition, buildParticipantCondition } from '../events/eventVisibility.ts';
import { buildReceivedLikeCondition } from '../likes/likeConditions.ts';
import { buildPublishedPlaceCondition } from '../places/placeConditions.ts';
import type { Profile } from '../profiles/profile.model.ts';
import type { Intent } from '../profiles/profile.schemas.ts';
import { buildProfileSummaryJson, type ProfileSummaryRow } from '../profiles/profile.serializer.ts';
import { buildAgeGroupCondition, buildDiscoveryCondition, buildVisibilityCondition } from '../profiles/visibility.ts';
import type { ProfileCard } from './profileCard.schemas.ts';
import { buildSharedPlansJson } from './sharedPlans.ts';

export interface ProfileCardRow
  extends
    Pick<Profile, 'gender' | 'bio' | 'photos' | 'interests'>,
    Pick<ProfileCard, 'sharedPlans' | 'ownLike' | 'receivedLikeIntent' | 'match'> {
  summary: ProfileSummaryRow;
  isDiscoverable: boolean;
  viewerIntent: Intent;
  viewerInterests: string[];
}

const ACTIVE_PLAN_CONDITION = `EXISTS (
  SELECT FROM place_plans plan
  WHERE plan.profile_id = member.id AND plan.expires_at > $now AND ${buildPublishedPlaceCondition('plan.place_id')}
)`;

/** Both take part in an event, or the viewer can open an upcoming one that shows the member to visitors. */
const SHARED_EVENT_CONDITION = `EXISTS (
  SELECT FROM event_attendees attendance
  JOIN events event ON event.id = attendance.event_id
  JOIN profiles host ON host.id = event.host_id
  WHERE attendance.profile_id = $profileId AND attendance.status = 'joined' AND (
    ${buildParticipantCondition('viewer')} OR (
      event.status = 'published' AND event.ends_at > $now AND ${buildEventAccessCondition('viewer')}
      AND (member.id = host.id OR discovery.is_discoverable)
    )
  )
)`;

/** Returns nothing unless the viewer has a context with the member, or is the member. */
export async function selectProfileCard({ database, clock }: Context, viewerId: string, profileId: string) {
  const [row] = await database.selectPreparedRows<ProfileCardRow>(
    `SELECT ${buildProfileSummaryJson('member')} AS summary, member.gender, member.bio, member.photos, member.interests,
       viewer.intent AS "viewerIntent", viewer.interests AS "viewerInterests",
       discovery.is_discoverable AS "isDiscoverable",
       ${buildSharedPlansJson('viewer', 'member')} AS "sharedPlans", received.intent AS "receivedLikeIntent",
       (
         SELECT json_build_object('kind', kind, 'intent', intent) FROM likes WHERE from_id = viewer.id AND to_id = member.id
       ) AS "ownLike",
       CASE WHEN match.id IS NOT NULL THEN json_build_object('id', match.id, 'intent', match.intent) END AS match
     FROM profiles viewer
     JOIN profiles member ON member.id = $profileId
     CROSS JOIN LATERAL (SELECT ${buildDiscoveryCondition('viewer', 'member')} AS is_discoverable) discovery
     LEFT JOIN likes received ON ${buildReceivedLikeCondition('received', 'viewer', 'member')}
     LEFT JOIN matches match ON match.status = 'active'
       AND match.a_id = least(viewer.id, member.id) AND match.b_id = greatest(viewer.id, member.id)
     WHERE viewer.id = $viewerId AND ${buildVisibilityCondition('viewer', 'member')} AND (
       member.id = viewer.id OR match.id IS NOT NULL OR received.from_id IS NOT NULL
       OR (${ACTIVE_PLAN_CONDITION} AND discovery.is_discoverable)
       OR (${SHARED_EVENT_CONDITION} AND ${buildAgeGroupCondition('viewer', 'member')})
     )`,
    { viewerId, profileId, now: clock.now() },
  );
  return row;
}
