import type { Context } from '../../context.ts';
import { buildVisibilityCondition } from '../profiles/visibility.ts';

const PLACE_COLUMN = '(SELECT name FROM places WHERE id = place_id) AS place';
const OWN_MATCH_CONDITION = '(a_id = $profileId OR b_id = $profileId)';
const OWN_MATCH_IDS = `SELECT id FROM matches WHERE ${OWN_MATCH_CONDITION}`;

/** Each section lists its columns. None identifies another member, or tells how a match ended. */
const SECTION_STATEMENTS = {
  account: 'SELECT email, created_at FROM accounts WHERE id = $accountId',
  profile: `
    SELECT first_name, birth_date, gender, bio, photos, interests, intent, bill_pref, home_lat, home_lng, visible,
      friend_genders, dating_genders, min_age, max_age, invite_code, suspended_at, suspension_reason, created_at
    FROM profiles WHERE id = $profileId`,
  plans: `
    SELECT ${PLACE_COLUMN}, date, window_start, window_end, activity_type, created_at
    FROM place_plans WHERE profile_id = $profileId ORDER BY date`,
  likes: `SELECT kind, intent, ${PLACE_COLUMN}, created_at FROM likes WHERE from_id = $profileId ORDER BY created_at`,
  matches: `
    SELECT id AS thread_id, intent, ${PLACE_COLUMN}, created_at
    FROM matches WHERE ${OWN_MATCH_CONDITION} ORDER BY created_at`,
  messages: `
    SELECT thread_id, body, created_at
    FROM messages WHERE sender_id = $profileId AND body IS NOT NULL ORDER BY thread_id, sequence`,
  proposals: `
    SELECT match_id AS thread_id, ${PLACE_COLUMN}, starts_at, bill, status, created_at FROM proposals
    WHERE id IN (SELECT proposal_id FROM messages WHERE sender_id = $profileId AND kind = 'proposal')
    ORDER BY created_at`,
  meetups: `
    SELECT thread_id, ${PLACE_COLUMN}, starts_at, status, checkins -> $profileId::text AS checked_in_at FROM meetups
    WHERE thread_id IN (${OWN_MATCH_IDS} UNION ALL SELECT event_id FROM event_attendees WHERE profile_id = $profileId)
      AND (match_id IS NOT NULL OR checkins -> $profileId::text IS NOT NULL)
    ORDER BY starts_at`,
  hosted_events: `
    SELECT id AS thread_id, title, description, ${PLACE_COLUMN}, starts_at, ends_at, capacity, intent, bill,
      cover_key AS cover, status, created_at
    FROM events WHERE host_id = $profileId ORDER BY starts_at`,
  event_attendance: `
    SELECT event.id AS thread_id, attendee.status, attendee.joined_at,
      CASE WHEN ${buildVisibilityCondition('viewer', 'host')} THEN event.title END AS title
    FROM event_attendees attendee
    JOIN events event ON event.id = attendee.event_id
    JOIN profiles viewer ON viewer.id = attendee.profile_id
    JOIN profiles host ON host.id = event.host_id
    WHERE viewer.id = $profileId AND host.id <> viewer.id ORDER BY attendee.joined_at`,
  coins: 'SELECT amount, reason, created_at FROM coin_ledger_entries WHERE profile_id = $profileId ORDER BY created_at',
  blocks: 'SELECT created_at FROM blocks WHERE blocker_id = $profileId AND NOT is_inherited ORDER BY created_at',
  reports: `
    SELECT target_type, reason, details, created_at FROM reports WHERE reporter_id = $profileId ORDER BY created_at`,
  place_suggestions: `
    SELECT name, category, lat, lng, status, created_at
    FROM place_suggestions WHERE profile_id = $profileId ORDER BY created_at`,
  muted_notifications: 'SELECT category FROM notification_mutes WHERE profile_id = $profileId',
};

/** One statement, so that the sections agree with each other. Maps each section's name to its rows. */
export async function selectExportSections({ database }: Context, accountId: string, profileId: string | null) {
  const columns = Object.entries(SECTION_STATEMENTS).map(
    ([name, statement]) => `to_json(ARRAY(SELECT to_json(section) FROM (${statement}) section)) AS ${name}`,
  );
  const [sections = {}] = await database.selectRows<Record<string, object[]>>(`SELECT ${columns.join(', ')}`, {
    accountId,
    profileId,
  });
  return sections;
}
