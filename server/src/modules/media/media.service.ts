import { subDays } from 'date-fns';
import { Op, type WhereOptions } from 'sequelize';
import type { Context } from '../../context.ts';
import { encodeImageVariants } from './imageEncoding.ts';
import { mediaErrors } from './media.errors.ts';
import { IMAGE_VARIANTS, type ImageVariant } from './media.schemas.ts';
import { MediaFile } from './mediaFile.model.ts';

/** How long a draft on a phone can refer to an upload. */
const UNATTACHED_LIFETIME_DAYS = 7;

export function getImageFileName(key: string, variant: ImageVariant): string {
  return `${key}.${variant}.jpg`;
}

/** Stores an upload and returns its key. */
export async function storeImage(context: Context, accountId: string, upload: Buffer): Promise<string> {
  const images = await encodeImageVariants(upload);
  // The row comes first, so that the clean-up job finds the files of a failed write.
  const { key } = await MediaFile.create({ accountId, isAttached: false, createdAt: context.clock.now() });
  for (const variant of IMAGE_VARIANTS) {
    await context.storage.writeFile(getImageFileName(key, variant), images[variant]);
  }
  return key;
}

/** Records that a profile or event now uses `keys` instead of `previousKeys`. An upload has one use at a time. */
export async function replaceAttachments(accountId: string, previousKeys: string[], keys: string[]): Promise<void> {
  const addedKeys = keys.filter((key) => !previousKeys.includes(key));
  const removedKeys = previousKeys.filter((key) => !keys.includes(key));

  const [attachedCount] = await MediaFile.update(
    { isAttached: true },
    { where: { key: addedKeys, accountId, isAttached: false } },
  );
  if (attachedCount !== addedKeys.length) {
    throw mediaErrors.create('invalid_media_key', `keys (${addedKeys.join(', ')}) must be the caller's unused uploads`);
  }
  await MediaFile.update({ isAttached: false }, { where: { key: removedKeys } });
}

export async function listMediaKeys(accountId: string): Promise<string[]> {
  return (await MediaFile.findAll({ where: { accountId } })).map(({ key }) => key);
}

/** The copy has no row, so the caller must delete it with `deleteImageFiles`. */
export async function copyImageFiles({ storage }: Context, sourceKey: string, targetKey: string): Promise<void> {
  for (const variant of IMAGE_VARIANTS) {
    const content = await storage.readFile(getImageFileName(sourceKey, variant));
    if (content) await storage.writeFile(getImageFileName(targetKey, variant), content);
  }
}

export async function deleteImageFiles({ storage }: Context, key: string): Promise<void> {
  await Promise.all(IMAGE_VARIANTS.map((variant) => storage.deleteFile(getImageFileName(key, variant))));
}

/** Deletes the matching rows and their files. */
export function deleteMediaFiles(context: Context, where: WhereOptions<MediaFile>): Promise<void> {
  return context.database.runInTransaction(async () => {
    const keys = (await MediaFile.findAll({ where, lock: true })).map(({ key }) => key);
    await MediaFile.destroy({ where: { key: keys } });
    for (const key of keys) await deleteImageFiles(context, key);
  });
}

export function deleteUnattachedMedia(context: Context): Promise<void> {
  const cutoffTime = subDays(context.clock.now(), UNATTACHED_LIFETIME_DAYS);
  return deleteMediaFiles(context, { isAttached: false, createdAt: { [Op.lte]: cutoffTime } });
}
