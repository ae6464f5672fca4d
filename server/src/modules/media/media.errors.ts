import { defineErrors } from '../../http/errors.ts';

export const mediaErrors = defineErrors({
  image_too_large: 413,
  unsupported_image: 415,
  invalid_media_key: 422,
});
