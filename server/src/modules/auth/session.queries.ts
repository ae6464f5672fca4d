import type { Context } from '../../context.ts';
import { hashToken } from '../../lib/crypto.ts';
import type { Viewer } from '../profiles/viewer.ts';

export interface SessionRow {
  sessionId: string;
  expiresAt: Date;
  accountId: string;
  email: string;
  isSuspended: boolean;
  viewer: Viewer | null;
}

/** Runs on every request, so it is one prepared statement and builds no model instance. */
export async function findSessionByToken({ database, clock }: Context, token: string): Promise<SessionRow | undefined> {
  const [row] = await database.selectPreparedRows<SessionRow>(
    `SELECT session.id AS "sessionId", session.expires_at AS "expiresAt", account.id AS "accountId", account.email,
       profile.suspended_at IS NOT NULL AS "isSuspended",
       CASE WHEN profile.id IS NOT NULL THEN json_build_object(
         'id', profile.id, 'birthDate', profile.birth_date, 'intent', profile.intent, 'billPref', profile.bill_pref,
         'homeLat', profile.home_lat, 'homeLng', profile.home_lng
       ) END AS viewer
     FROM sessions session
     JOIN accounts account ON account.id = session.account_id
     LEFT JOIN profiles profile ON profile.auth_id = account.id AND profile.deleted_at IS NULL
     WHERE session.token_hash = $tokenHash AND session.expires_at > $now`,
    { tokenHash: hashToken(token), now: clock.now() },
  );
  return row;
}

export async function selectRevokedSessionIds({ database }: Context, sessionIds: string[]): Promise<string[]> {
  const rows = await database.selectRows<{ id: string }>(
    `SELECT id FROM unnest($sessionIds::uuid[]) candidate (id)
     WHERE NOT EXISTS (SELECT FROM sessions WHERE sessions.id = candidate.id)`,
    { sessionIds },
  );
  return rows.map(({ id }) => id);
}
