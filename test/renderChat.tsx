import { screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import type { Message, ThreadDetail } from '@/api/generated';
import { ChatScreen } from '@/features/chat/ChatScreen';
import { ChatSync } from '@/features/chat/ChatSync';
import { mockApi } from './api';
import { buildMessagePage, buildThread } from './builders/chat';
import { advanceTime, type DeviceOptions } from './device';
import { renderScreen } from './renderScreen';

const SETTLE_DURATION_MS = 100;

interface ChatOptions extends DeviceOptions {
  thread?: ThreadDetail;
  /** Oldest first. `null` keeps the test's own mock of `listMessages`. */
  messages?: Message[] | null;
  shouldPropose?: boolean;
}

function SyncedChatScreen(props: ComponentProps<typeof ChatScreen>) {
  return (
    <>
      <ChatSync />
      <ChatScreen {...props} />
    </>
  );
}

/** Renders a chat with its socket listeners and outbox, and waits until it has loaded. */
export async function renderChat({
  thread = buildThread(),
  messages = [],
  shouldPropose,
  ...options
}: ChatOptions = {}) {
  mockApi('getThread', thread);
  if (messages) mockApi('listMessages', buildMessagePage(messages));
  const readRequests = mockApi('markThreadRead');
  const view = await renderScreen(SyncedChatScreen, { params: { threadId: thread.id, shouldPropose }, ...options });
  await advanceTime(SETTLE_DURATION_MS);
  await advanceTime(SETTLE_DURATION_MS);

  async function sendMessage(text: string) {
    await view.user.paste(screen.getByLabelText('Message'), text);
    await view.user.press(screen.getByRole('button', { name: 'Send' }));
  }

  return { ...view, readRequests, sendMessage };
}
