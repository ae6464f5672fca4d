import DataLoader from 'dataloader';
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

const loadersByContext = new WeakMap<Context, DataLoader<string, SessionRow | undefined>>();

/** Returns one item for each of `tokenHashes`, in their order. */
async function selectSessions({ database, clock }: Context, tokenHashes: readonly string[]) {
  const rows = await database.selectPreparedRows<SessionRow & { tokenHash: string }>(
    `SELECT session.id AS "sessionId", session.token_hash AS "tokenHash", session.expires_at AS "expiresAt",
       account.id AS "accountId", account.email, profile.suspended_at IS NOT NULL AS "isSuspended",
       CASE WHEN profile.id IS NOT NULL THEN json_build_object(
         'id', profile.id, 'birthDate', profile.birth_date, 'intent', profile.intent, 'billPref', profile.bill_pref,
         'homeLat', profile.home_lat, 'homeLng', profile.home_lng
       ) END AS viewer
     FROM sessions session
     JOIN accounts account ON account.id = session.account_id
     LEFT JOIN profiles profile ON profile.auth_id = account.id AND profile.deleted_at IS NULL
     WHERE session.token_hash = ANY ($tokenHashes) AND session.expires_at > $now`,
    { tokenHashes, now: clock.now() },
  );
  const sessionsByTokenHash = new Map(rows.map(({ tokenHash, ...session }) => [tokenHash, session]));
  return tokenHashes.map((tokenHash) => sessionsByTokenHash.get(tokenHash));
}

/** Runs on every request, so those that arrive in one turn of the event loop share a statement. Nothing is cached. */
export function findSessionByToken(context: Context, token: string): Promise<SessionRow | undefined> {
  let loader = loadersByContext.get(context);
  if (!loader) {
    const options = { cache: false, batchScheduleFn: setImmediate };
    loader = new DataLoader((tokenHashes) => selectSessions(context, tokenHashes), options);
    loadersByContext.set(context, loader);
  }
  return loader.load(hashToken(token));
}

export async function selectRevokedSessionIds({ database }: Context, sessionIds: string[]): Promise<string[]> {
  const rows = await database.selectRows<{ id: string }>(
    `SELECT id FROM unnest($sessionIds::uuid[]) candidate (id)
     WHERE NOT EXISTS (SELECT FROM sessions WHERE sessions.id = candidate.id)`,
    { sessionIds },
  );
  return rows.map(({ id }) => id);
}
