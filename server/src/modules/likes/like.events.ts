import { z } from 'zod';
import { idSchema } from '../../lib/schemas.ts';
import { defineServerEvent } from '../../realtime/realtime.ts';

/** `profileId` entered the recipient's Interested list. */
export const newLikeEvent = defineServerEvent('like:new', z.object({ profileId: idSchema }));

/** The recipient liked or passed `profileId`, possibly on another device. */
export const likeUpdateEvent = defineServerEvent('like:update', z.object({ profileId: idSchema }));
