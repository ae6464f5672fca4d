import { getAuthorizationHeader } from './client';
import type { Photo } from './generated';
import { client } from './generated/client.gen';

const UPLOAD_TIMEOUT_MS = 60_000;

/**
 * `body` comes from `photoLibrary.buildUploadBody`; `onProgress` receives a fraction from 0 to 1.
 * Bypasses the generated operation, which would JSON-encode React Native's `{ uri }` form part.
 */
export async function uploadPhoto(body: FormData, onProgress?: (fraction: number) => void): Promise<Photo> {
  const response = await client.instance.postForm<Photo>('/media', body, {
    baseURL: client.getConfig().baseURL,
    headers: { Authorization: getAuthorizationHeader() },
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(Math.min(progress, 1)),
  });
  return response.data;
}
