import type { Context } from '../../context.ts';

const DELETED_EVENT_TITLE = 'Deleted event';

/**
 * The row stays, so that other members' matches, meetups and reports keep their foreign keys. Every personal column
 * gets a constant. The random invite code stays too, so that an old link never credits another member.
 */
const TOMBSTONE_STATEMENT = `
  UPDATE profiles SET
    first_name = 'Deleted user', birth_date = '1900-01-01', gender = 'non_binary', bio = '', photos = '{}',
    interests = '{}', intent = 'friends', bill_pref = 'split', home_lat = 0, home_lng = 0, home_city_id = NULL,
    visible = false, friend_genders = '{non_binary}', dating_genders = '{non_binary}', min_age = NULL, max_age = NULL,
    referred_by = NULL, created_at = deleted_at
  WHERE id = $profileId`;

const PURGE_STATEMENTS = [
  TOMBSTONE_STATEMENT,
  'DELETE FROM place_plans WHERE profile_id = $profileId',
  'DELETE FROM place_suggestions WHERE profile_id = $profileId',
  'DELETE FROM likes WHERE from_id = $profileId OR to_id = $profileId',
  'DELETE FROM thread_members WHERE profile_id = $profileId',
  'DELETE FROM event_attendees WHERE profile_id = $profileId',
  'DELETE FROM coin_ledger_entries WHERE profile_id = $profileId',
  'DELETE FROM notifications WHERE recipient_id = $profileId OR actor_id = $profileId',
  'DELETE FROM notification_mutes WHERE profile_id = $profileId',
  'DELETE FROM blocks WHERE blocker_id = $profileId',
  'UPDATE blocks SET first_name = NULL, photo_key = NULL WHERE blocked_id = $profileId',
  `UPDATE events SET title = '${DELETED_EVENT_TITLE}', description = '' WHERE host_id = $profileId`,
  `UPDATE notifications SET event_title = '${DELETED_EVENT_TITLE}'
   WHERE event_id IN (SELECT id FROM events WHERE host_id = $profileId)`,
  // A send takes no profile lock, so one can commit during the deletion.
  "UPDATE messages SET body = NULL, removal_reason = 'deleted_user' WHERE sender_id = $profileId AND body IS NOT NULL",
];

/** Each statement is idempotent and commits alone, so the purge holds no lock for long. */
export async function purgeProfileRows({ database }: Context, profileId: string): Promise<void> {
  for (const statement of PURGE_STATEMENTS) await database.executeStatement(statement, { profileId });
}
