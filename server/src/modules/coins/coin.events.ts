import { z } from 'zod';
import { defineServerEvent } from '../../realtime/realtime.ts';
import { ledgerReasonSchema } from './coin.schemas.ts';

export const walletUpdateEvent = defineServerEvent(
  'wallet:update',
  z.object({ amount: z.int(), reason: ledgerReasonSchema }),
);
