import sharp, { type Sharp } from 'sharp';
import { storeImage } from '../../src/modules/media/media.service.ts';
import type { FactoryTarget } from './factoryTarget.ts';

export function buildTestImage(width = 16, height = 16): Sharp {
  return sharp({ create: { width, height, channels: 3, background: 'peachpuff' } }).jpeg();
}

/** Stores an unattached upload and returns its key. */
export async function createTestPhoto({ context }: FactoryTarget, owner: { accountId: string }): Promise<string> {
  return storeImage(context, owner.accountId, await buildTestImage().toBuffer());
}
