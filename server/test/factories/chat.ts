import { randomUUID } from 'node:crypto';
import type { ChatMessage } from '../../src/modules/chat/message.schemas.ts';
import { sendMessage } from '../../src/modules/chat/message.service.ts';
import type { FactoryTarget } from './factoryTarget.ts';

interface MessageOptions {
  threadId: string;
  sender: { id: string };
  body?: string;
}

/** Sends a text like a member does, so the chat must be unlocked and connected sockets receive it. */
export function createTestMessage(
  { context }: FactoryTarget,
  { threadId, sender, body = 'Hello' }: MessageOptions,
): Promise<ChatMessage> {
  return sendMessage(context, sender.id, { threadId, clientId: randomUUID(), body });
}

/** Appends `count` texts in one statement and emits nothing. Without `body`, each reads "Message <sequence>". */
export function createTestMessageHistory(
  { context }: FactoryTarget,
  { threadId, sender, body, count }: MessageOptions & { count: number },
): Promise<void> {
  return context.database.executeStatement(
    `WITH thread AS (UPDATE threads SET last_sequence = last_sequence + $count WHERE id = $threadId RETURNING *)
     INSERT INTO messages (id, thread_id, sequence, sender_id, kind, body, created_at)
     SELECT gen_random_uuid(), id, sequence, $senderId, 'text', coalesce($body, 'Message ' || sequence), $now
     FROM thread, generate_series(last_sequence - $count + 1, last_sequence) sequence`,
    { threadId, senderId: sender.id, body: body ?? null, count, now: context.clock.now() },
  );
}
