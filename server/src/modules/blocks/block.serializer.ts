import type { Context } from '../../context.ts';
import { serializePhoto } from '../media/media.serializer.ts';
import type { BlockRow } from './block.queries.ts';
import type { BlockEntry } from './block.schemas.ts';

export function serializeBlock(context: Context, row: BlockRow): BlockEntry {
  return {
    id: row.id,
    firstName: row.firstName,
    photo: row.photoKey ? serializePhoto(context, row.photoKey) : null,
    matchPlaceName: row.matchPlaceName,
    createdAt: row.createdAt.toISOString(),
  };
}
