import { defineServerEvent } from '../../realtime/realtime.ts';
import { proposalCardSchema } from './proposal.schemas.ts';

/** A proposal was created or its status changed. Each member receives it from their own side. */
export const proposalUpdateEvent = defineServerEvent('proposal:update', proposalCardSchema);
