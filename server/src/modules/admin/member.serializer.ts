import type { Context } from '../../context.ts';
import { serializePhoto } from '../media/media.serializer.ts';
import { getAge } from '../profiles/age.ts';
import { LIMITS } from '../rules/rules.constants.ts';
import type { MemberRow } from './member.queries.ts';
import type { MemberDetail, MemberSummary } from './member.schemas.ts';

/** Also covers the time between a deletion and its purge. */
const DELETED_MEMBER_FIELDS = { firstName: 'Deleted user', email: null, age: null, photo: null, isMinor: false };

export function serializeMemberSummary(context: Context, row: MemberRow): MemberSummary {
  const [photoKey] = row.photos;
  const age = getAge(row.birthDate, context.clock.now());
  return {
    id: row.id,
    firstName: row.firstName,
    email: row.email,
    age,
    photo: photoKey ? serializePhoto(context, photoKey) : null,
    isMinor: age < LIMITS.adultAge,
    isSuspended: row.suspensionReason !== null,
    isDeleted: row.isDeleted,
    createdAt: new Date(row.createdAt).toISOString(),
    ...(row.isDeleted && DELETED_MEMBER_FIELDS),
  };
}

export function serializeMemberDetail(context: Context, row: MemberRow): MemberDetail {
  return {
    ...serializeMemberSummary(context, row),
    bio: row.isDeleted ? '' : row.bio,
    photos: row.isDeleted ? [] : row.photos.map((key) => serializePhoto(context, key)),
    suspensionReason: row.suspensionReason,
  };
}
