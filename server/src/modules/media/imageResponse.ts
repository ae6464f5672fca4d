import { secondsInDay } from 'date-fns/constants';
import type { Response } from 'express';
import type { Context } from '../../context.ts';
import { createNotFoundError } from '../../http/errors.ts';

export async function sendImage({ storage }: Context, response: Response, fileName: string): Promise<void> {
  const content = await storage.readFile(fileName);
  if (!content) throw createNotFoundError('image');
  response
    .set({
      'Content-Type': 'image/jpeg',
      'Cache-Control': `private, max-age=${secondsInDay}, immutable`,
      'Cross-Origin-Resource-Policy': 'cross-origin',
    })
    .send(content);
}
