import { addDays } from 'date-fns';
import { Op, type WhereOptions } from 'sequelize';
import type { Context } from '../../context.ts';
import { generateToken, hashToken } from '../../lib/crypto.ts';
import { Session } from './session.model.ts';
import { selectRevokedSessionIds } from './session.queries.ts';

const SESSION_LIFETIME_DAYS = 90;

function getExpiryTime({ clock }: Context): Date {
  return addDays(clock.now(), SESSION_LIFETIME_DAYS);
}

/** Returns the bearer token. Only its hash is stored. */
export async function createSession(context: Context, accountId: string): Promise<string> {
  const token = generateToken();
  await Session.create({ accountId, tokenHash: hashToken(token), expiresAt: getExpiryTime(context) });
  return token;
}

/** Extends the session at most once a day, so that only an unused token expires. */
export async function renewSession(context: Context, sessionId: string, currentExpiresAt: Date): Promise<void> {
  const expiresAt = getExpiryTime(context);
  if (expiresAt > addDays(currentExpiresAt, 1)) await Session.update({ expiresAt }, { where: { id: sessionId } });
}

async function revokeSessions(context: Context, where: WhereOptions<Session>): Promise<void> {
  const sessionIds = (await Session.findAll({ where, attributes: ['id'] })).map(({ id }) => id);
  await Session.destroy({ where: { id: sessionIds } });
  context.realtime.disconnectSessions(sessionIds);
}

export function revokeSession(context: Context, sessionId: string): Promise<void> {
  return revokeSessions(context, { id: sessionId });
}

export function revokeAccountSessions(context: Context, accountId: string): Promise<void> {
  return revokeSessions(context, { accountId });
}

export function revokeExpiredSessions(context: Context): Promise<void> {
  return revokeSessions(context, { expiresAt: { [Op.lte]: context.clock.now() } });
}

/** Covers a revocation that was committed but never published, because its instance or connection failed in between. */
export async function disconnectRevokedSessions(context: Context): Promise<void> {
  const sessionIds = context.realtime.listLocalSessionIds();
  if (sessionIds.length > 0) context.realtime.disconnectSessions(await selectRevokedSessionIds(context, sessionIds));
}
