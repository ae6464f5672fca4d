import type { Context } from '../../context.ts';
import { serializeProfileSummary } from '../profiles/profile.serializer.ts';
import type { Viewer } from '../profiles/viewer.ts';
import type { ReceivedLikeRow } from './like.queries.ts';
import type { ReceivedLike } from './like.schemas.ts';
import { listLikeIntents } from './likeIntents.ts';

export function serializeReceivedLike(context: Context, row: ReceivedLikeRow, viewer: Viewer): ReceivedLike {
  return {
    profile: serializeProfileSummary(context, row.profile),
    intent: row.intent,
    place: row.place,
    allowedLikeIntents: listLikeIntents(viewer.intent, row.profile.intent),
    createdAt: row.createdAt.toISOString(),
  };
}
