import type { Context } from '../../context.ts';
import { serializePhoto } from '../media/media.serializer.ts';
import type { PhotoCopy, StoredSnapshot } from './report.model.ts';
import type { ReportSnapshot } from './report.schemas.ts';

/** For moderators only. */
export function serializeSnapshot(context: Context, { profile, event, messages }: StoredSnapshot): ReportSnapshot {
  const serializeCopy = ({ key, sourceKey }: PhotoCopy) => ({ sourceKey, photo: serializePhoto(context, key) });
  return {
    profile: profile && { ...profile, photos: profile.photos.map(serializeCopy) },
    event: event && { ...event, cover: event.cover && serializeCopy(event.cover) },
    messages,
  };
}
