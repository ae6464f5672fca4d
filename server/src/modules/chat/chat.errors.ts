import { defineErrors } from '../../http/errors.ts';
import type { SendRefusal } from './thread.schemas.ts';

export const chatErrors = defineErrors({ chat_locked: 409, chat_closed: 409, client_id_reused: 409 });

export function createSendRefusalError(reason: SendRefusal) {
  const code = reason === 'chat_locked' ? 'chat_locked' : 'chat_closed';
  return chatErrors.create(code, `thread accepts no messages (${reason})`, { reason });
}
