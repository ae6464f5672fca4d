import sharp from 'sharp';
import { mediaErrors } from './media.errors.ts';
import type { ImageVariant } from './media.schemas.ts';

const MAX_PIXEL_COUNT = 50_000_000;
const FULL_SIZE_PIXELS = 1440;
const THUMBNAIL_SIZE_PIXELS = 320;
const JPEG_QUALITY = 82;
const SUPPORTED_FORMATS = ['jpeg', 'png', 'webp'];

function throwUnsupportedImage(): never {
  throw mediaErrors.create('unsupported_image', 'file is not a complete JPEG, PNG or WebP image');
}

/** Re-encodes an upload as upright JPEGs. sharp drops all metadata, EXIF positions included. */
export async function encodeImageVariants(upload: Buffer): Promise<Record<ImageVariant, Buffer>> {
  if (upload.length === 0) throwUnsupportedImage();
  const image = sharp(upload, { limitInputPixels: false, failOn: 'error' });
  const { format, width, height } = await image.metadata().catch(throwUnsupportedImage);
  if (!SUPPORTED_FORMATS.includes(format)) throwUnsupportedImage();
  if (width * height > MAX_PIXEL_COUNT) {
    throw mediaErrors.create('image_too_large', `image (${width}x${height}) exceeds ${MAX_PIXEL_COUNT} pixels`);
  }

  const full = await image
    .rotate()
    .resize(FULL_SIZE_PIXELS, FULL_SIZE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer()
    .catch(throwUnsupportedImage);
  const thumbnail = await sharp(full)
    .resize(THUMBNAIL_SIZE_PIXELS, THUMBNAIL_SIZE_PIXELS)
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
  return { full, thumbnail };
}
