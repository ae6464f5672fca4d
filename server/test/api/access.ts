/**
 * `owner` owns what an operation targets. `match` is their match and attends their event; `blocked` and `suspended`
 * did both too. `newcomer` has no profile yet. `partner` manages the place, and `otherPartner` another one.
 */
const MEMBER_NAMES = ['owner', 'match', 'unrelated', 'blocked', 'suspended'] as const;
export const CALLER_NAMES = [...MEMBER_NAMES, 'newcomer', 'moderator', 'partner', 'otherPartner', 'anonymous'] as const;
export type CallerName = (typeof CALLER_NAMES)[number];

/** Each caller's outcome: `ok` or an error code. */
export type Access = Record<CallerName, string>;

const buildAccess = (outcome: string) => Object.fromEntries(CALLER_NAMES.map((name) => [name, outcome])) as Access;

const NOBODY = buildAccess('unauthorized');

export const PUBLIC = buildAccess('ok');
export const MEMBERS: Access = {
  ...NOBODY,
  owner: 'ok',
  match: 'ok',
  unrelated: 'ok',
  blocked: 'ok',
  suspended: 'account_suspended',
  newcomer: 'profile_required',
};
export const ACCOUNTS: Access = { ...MEMBERS, suspended: 'ok', newcomer: 'ok' };
export const UNBLOCKED: Access = { ...MEMBERS, blocked: 'not_found' };
export const PARTICIPANTS: Access = { ...UNBLOCKED, unrelated: 'not_found' };
/** A blocked member can still report or block their former match, and see that their meetup is cancelled. */
export const FORMER_PARTICIPANTS: Access = { ...PARTICIPANTS, blocked: 'ok' };
export const OWNER: Access = { ...PARTICIPANTS, match: 'not_found' };
export const HOST: Access = { ...UNBLOCKED, match: 'forbidden', unrelated: 'forbidden' };

export const STAFF: Access = { ...NOBODY, moderator: 'ok', partner: 'ok', otherPartner: 'ok' };
export const MODERATOR: Access = { ...STAFF, partner: 'forbidden', otherPartner: 'forbidden' };
export const PARTNER: Access = { ...STAFF, moderator: 'forbidden', otherPartner: 'not_found' };
