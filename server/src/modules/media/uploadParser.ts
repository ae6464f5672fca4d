import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';
import { commonErrors } from '../../http/errors.ts';
import { mediaErrors } from './media.errors.ts';

export const UPLOAD_FIELD_NAME = 'file';
const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;

const parseMultipartBody = promisify(
  multer({ limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 0 } }).single(UPLOAD_FIELD_NAME),
);

export async function readUploadedFile(request: Request, response: Response): Promise<Buffer> {
  const invalidBodyError = commonErrors.create(
    'validation_failed',
    `body must be multipart/form-data with only one file, in the field "${UPLOAD_FIELD_NAME}"`,
  );
  await parseMultipartBody(request, response).catch((error: unknown) => {
    throw error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE'
      ? mediaErrors.create('image_too_large', `file exceeds ${MAX_UPLOAD_BYTES} bytes`)
      : invalidBodyError;
  });
  if (!request.file) throw invalidBodyError;
  return request.file.buffer;
}
