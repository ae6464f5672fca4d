import { z } from 'zod';
import { idSchema } from '../../lib/schemas.ts';
import { defineServerEvent } from '../../realtime/realtime.ts';
import { matchSummarySchema } from './match.schemas.ts';

export const newMatchEvent = defineServerEvent('match:new', matchSummarySchema);

/** The match's intent changed. The end of a match is sent as `chat:locked`. */
export const matchUpdateEvent = defineServerEvent('match:update', z.object({ matchId: idSchema }));
