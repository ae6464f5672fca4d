import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../lib/schemas.ts';
import { moderatorGuard } from '../staff/staff.guards.ts';
import {
  memberDetailSchema,
  memberPageSchema,
  memberPhotoParamsSchema,
  memberQuerySchema,
  reportReferenceSchema,
  suspensionSchema,
} from './member.schemas.ts';
import { getMember, searchMembers } from './member.service.ts';
import { removeMemberPhoto, restoreMember, suspendMember } from './moderation.service.ts';

export const memberRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/api/members',
    operationId: 'searchMembers',
    summary: 'Search members by name or email address, newest first',
    guard: moderatorGuard,
    query: memberQuerySchema,
    response: memberPageSchema,
    handler: ({ context, query }) => searchMembers(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/api/members/:id',
    operationId: 'getMember',
    summary: "Get a member's profile and suspension",
    guard: moderatorGuard,
    params: idParamsSchema,
    response: memberDetailSchema,
    handler: ({ context, params }) => getMember(context, params.id),
  }),
  defineRoute({
    method: 'put',
    path: '/admin/api/members/:id/suspension',
    operationId: 'suspendMember',
    summary: 'Suspend a member, or replace the reason that they see',
    guard: moderatorGuard,
    params: idParamsSchema,
    body: suspensionSchema,
    handler: ({ context, staffId, params, body }) =>
      suspendMember(context, staffId, { profileId: params.id, reportId: body.reportId }, body.reason),
  }),
  defineRoute({
    method: 'delete',
    path: '/admin/api/members/:id/suspension',
    operationId: 'restoreMember',
    summary: "Lift a member's suspension",
    guard: moderatorGuard,
    params: idParamsSchema,
    handler: ({ context, staffId, params }) => restoreMember(context, staffId, params.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/admin/api/members/:id/photos/:key',
    operationId: 'removeMemberPhoto',
    summary: "Delete a member's profile photo or event cover",
    guard: moderatorGuard,
    params: memberPhotoParamsSchema,
    query: reportReferenceSchema,
    handler: ({ context, staffId, params, query }) =>
      removeMemberPhoto(context, staffId, { profileId: params.id, reportId: query.reportId }, params.key),
  }),
];
