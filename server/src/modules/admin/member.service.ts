import type { Context } from '../../context.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { buildPage, getCreationSortKey, type Page } from '../../http/pagination.ts';
import { createNameMatcher } from '../geocode/nameMatcher.ts';
import { selectMember, selectMembers } from './member.queries.ts';
import type { MemberDetail, MemberQuery, MemberSummary } from './member.schemas.ts';
import { serializeMemberDetail, serializeMemberSummary } from './member.serializer.ts';

/** Matches the start of an email address or of each word in a name. Newest first. */
export async function searchMembers(context: Context, query: MemberQuery): Promise<Page<MemberSummary>> {
  const matcher = query.q ? await createNameMatcher(context.database, query.q) : undefined;
  const rows = await selectMembers(context, query, matcher);
  const members = rows.map(({ member }) => serializeMemberSummary(context, member));
  return buildPage(members, getCreationSortKey);
}

export async function getMember(context: Context, profileId: string): Promise<MemberDetail> {
  const row = await selectMember(context, profileId);
  if (!row) throw createNotFoundError('member');
  return serializeMemberDetail(context, row);
}
