import type { Context } from '../../context.ts';

/** The members whose screens are likely to show `profileId`: through a like, a thread, an event or a common place. */
export async function selectRelatedMemberIds({ database, clock }: Context, profileId: string): Promise<string[]> {
  const rows = await database.selectRows<{ id: string }>(
    `SELECT to_id AS id FROM likes WHERE from_id = $profileId AND kind = 'like'
     UNION SELECT from_id FROM likes WHERE to_id = $profileId
     UNION SELECT other.profile_id FROM thread_members own JOIN thread_members other USING (thread_id)
       WHERE own.profile_id = $profileId
     UNION SELECT other.profile_id FROM event_attendees own JOIN event_attendees other USING (event_id)
       WHERE own.profile_id = $profileId AND own.status = 'joined'
     UNION SELECT other.profile_id FROM place_plans own JOIN place_plans other USING (place_id)
       WHERE own.profile_id = $profileId AND own.expires_at > $now AND other.expires_at > $now`,
    { profileId, now: clock.now() },
  );
  return rows.map(({ id }) => id).filter((id) => id !== profileId);
}
