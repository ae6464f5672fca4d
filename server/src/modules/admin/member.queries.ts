import type { Context } from '../../context.ts';
import { buildTimeKeysetClauses, getTimeKeysetBindings } from '../../db/timeKeyset.ts';
import type { NameMatcher } from '../geocode/nameMatcher.ts';
import type { Profile } from '../profiles/profile.model.ts';
import type { MemberQuery } from './member.schemas.ts';

export interface MemberRow extends Pick<
  Profile,
  'id' | 'firstName' | 'birthDate' | 'bio' | 'photos' | 'suspensionReason'
> {
  email: string | null;
  isDeleted: boolean;
  createdAt: string;
}

/** A suspension outlasts deletion, so that list keeps deleted members, who can then be restored. */
const FILTER_CONDITIONS: Record<MemberQuery['filter'], string> = {
  all: 'profile.deleted_at IS NULL',
  suspended: 'profile.suspended_at IS NOT NULL',
};

/** SQL that selects the profile whose id is `idExpression` as a `MemberRow`. */
export function buildMemberSubquery(idExpression: string): string {
  return `(
    SELECT json_build_object(
      'id', profiles.id, 'firstName', first_name, 'birthDate', birth_date, 'bio', bio, 'photos', photos,
      'suspensionReason', suspension_reason, 'email', email, 'isDeleted', deleted_at IS NOT NULL,
      'createdAt', profiles.created_at
    )
    FROM profiles LEFT JOIN accounts ON accounts.id = auth_id WHERE profiles.id = ${idExpression}
  )`;
}

export async function selectMember({ database }: Context, profileId: string) {
  const [row] = await database.selectRows<{ member: MemberRow | null }>(
    `SELECT ${buildMemberSubquery('$profileId')} AS member`,
    { profileId },
  );
  return row?.member;
}

function buildSearchCondition(matcher: NameMatcher | undefined): string {
  return `profile.id IN (
    SELECT profiles.id FROM accounts JOIN profiles ON auth_id = accounts.id WHERE starts_with(email, $emailPrefix)
    ${matcher ? `UNION SELECT id FROM profiles WHERE ${matcher.exactIndexCondition} AND ${matcher.exactCondition}` : ''}
  )`;
}

export function selectMembers({ database }: Context, { q, filter, cursor }: MemberQuery, matcher?: NameMatcher) {
  return database.selectRows<{ member: MemberRow }>(
    `SELECT ${buildMemberSubquery('profile.id')} AS member
     FROM profiles profile
     WHERE ${FILTER_CONDITIONS[filter]} ${q ? `AND ${buildSearchCondition(matcher)}` : ''}
       AND ${buildTimeKeysetClauses('profile.created_at', 'profile.id', 'DESC')}`,
    { emailPrefix: q?.toLowerCase(), ...matcher?.bindings, ...getTimeKeysetBindings(cursor) },
  );
}
