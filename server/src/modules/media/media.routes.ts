import { commonErrors } from '../../http/errors.ts';
import { defineRoute, publicGuard } from '../../http/route.ts';
import { accountGuard } from '../auth/auth.guards.ts';
import { sendImage } from './imageResponse.ts';
import { imageParamsSchema, photoSchema, signatureQuerySchema } from './media.schemas.ts';
import { serializePhoto } from './media.serializer.ts';
import { getImageFileName, storeImage } from './media.service.ts';
import { readUploadedFile, UPLOAD_FIELD_NAME } from './uploadParser.ts';
import { isSignatureValid } from './urlSignature.ts';

export const mediaRoutes = [
  defineRoute({
    method: 'post',
    path: '/media',
    operationId: 'uploadImage',
    summary: 'Upload a JPEG, PNG or WebP image of up to 10 MB and 50 megapixels',
    guard: accountGuard,
    rateLimit: { name: 'upload', maxCount: 60, windowSeconds: 3600 },
    uploadFieldName: UPLOAD_FIELD_NAME,
    response: photoSchema,
    status: 201,
    async handler({ context, accountId, request, response }) {
      const key = await storeImage(context, accountId, await readUploadedFile(request, response));
      return serializePhoto(context, key);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/media/:key/:variant',
    operationId: 'getImage',
    summary: 'Download an image through its signed URL',
    guard: publicGuard,
    params: imageParamsSchema,
    query: signatureQuerySchema,
    responseContentType: 'image/jpeg',
    async handler({ context, params, query, response }) {
      if (!isSignatureValid(context, params.key, query)) {
        throw commonErrors.create('forbidden', 'signature is wrong or expired');
      }
      await sendImage(context, response, getImageFileName(params.key, params.variant));
    },
  }),
];
