import { useEffect, useEffectEvent } from 'react';
import { ApiError, isTransientError } from '@/api/apiError';
import { getErrorMessage, type ErrorMessages } from '@/api/errorMessages';
import type { Message, MessageCreation } from '@/api/generated';
import { emitSocketEvent, useIsSocketConnected } from '@/api/socket';
import { markMessageFailed, useNextPendingMessage } from './outboxStore';

const RESEND_DELAY_MS = 2000;

const SEND_ERROR_MESSAGES: ErrorMessages = {
  chat_locked: 'This chat is locked.',
  chat_closed: 'This chat has closed.',
  not_found: 'This chat has closed.',
};

/** Returns `undefined` for a refusal, which only the member can retry. */
function getResendDelayMs(error: unknown): number | undefined {
  if (error instanceof ApiError && error.code === 'rate_limited') return Number(error.details.retryAfterSeconds) * 1000;
  return isTransientError(error) ? RESEND_DELAY_MS : undefined;
}

/**
 * Sends pending messages one at a time, so that they arrive in order.
 * `onDelivered` must remove the message from the outbox, which starts the next one.
 */
export function useOutboxDelivery(onDelivered: (message: Message) => void): void {
  const isConnected = useIsSocketConnected();
  const nextMessage = useNextPendingMessage();
  const handleDelivery = useEffectEvent(onDelivered);

  useEffect(() => {
    if (!isConnected || !nextMessage) return;
    let isCancelled = false;
    let resendTimer: ReturnType<typeof setTimeout> | undefined;

    async function sendMessage({ threadId, clientId, body }: MessageCreation) {
      const payload = { threadId, clientId, body };
      try {
        handleDelivery(await emitSocketEvent('message:send', payload));
      } catch (error) {
        if (isCancelled) return;
        const delayMs = getResendDelayMs(error);
        if (delayMs === undefined) markMessageFailed(clientId, getErrorMessage(error, SEND_ERROR_MESSAGES));
        else resendTimer = setTimeout(() => void sendMessage(payload), delayMs);
      }
    }

    void sendMessage(nextMessage);
    return () => {
      isCancelled = true;
      clearTimeout(resendTimer);
    };
  }, [isConnected, nextMessage]);
}
