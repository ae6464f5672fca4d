import { randomUUID } from 'node:crypto';
import { sendMessage } from '../../src/modules/chat/message.service.ts';
import { markThreadRead } from '../../src/modules/chat/thread.service.ts';
import type { DemoContext } from './demoContext.ts';
import type { MemberKey } from './memberDefinitions.ts';
import { getPastContext } from './timeline.ts';

export type MessageDefinition = [sender: MemberKey, body: string];

/** Sends `messages` a minute apart, ending just before `hoursAgo`. A sender has read everything up to their message. */
export async function sendMessages(
  { context, members }: DemoContext,
  threadId: string,
  hoursAgo: number,
  messages: MessageDefinition[],
): Promise<void> {
  for (const [index, [sender, body]] of messages.entries()) {
    const pastContext = getPastContext(context, { hours: hoursAgo, minutes: messages.length - index });
    const senderId = members[sender].id;
    const { sequence } = await sendMessage(pastContext, senderId, { threadId, clientId: randomUUID(), body });
    await markThreadRead(pastContext, senderId, threadId, sequence);
  }
}
