import type { Context } from '../../context.ts';
import type { Photo } from './media.schemas.ts';
import { buildSignedQuery } from './urlSignature.ts';

export function serializePhoto(context: Context, key: string): Photo {
  const query = buildSignedQuery(context, key);
  return { key, url: `/media/${key}/full?${query}`, thumbnailUrl: `/media/${key}/thumbnail?${query}` };
}
