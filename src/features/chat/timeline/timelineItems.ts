import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { Message, ReadReceipt } from '@/api/generated';
import { formatDay, formatLocalTime, getDeviceTimeZone } from '@/lib/dates';
import { joinDetails } from '@/lib/text';
import { getLocalDateTime } from '@/lib/timeZones';
import { formatRecentTime } from '../chatLabels';
import type { OutboxMessage } from '../outbox/outboxStore';

/** A pause this long between two messages shows the time of the second. */
const SEPARATOR_GAP_MINUTES = 30;

/** Flat, so that a memoized row can compare its props. */
export interface TimelineItem {
  id: string;
  message: Message | OutboxMessage;
  /** The day or time above the message. */
  separator: string | undefined;
  /** The first of consecutive messages by one sender. */
  isGroupStart: boolean;
  /** "Sent" or "Seen 14:02", on the viewer's last delivered message until someone replies. */
  receipt: string | undefined;
}

interface TimelineSource {
  /** Newest first. */
  history: Message[];
  /** Oldest first. */
  outbox: OutboxMessage[];
  viewerId: string;
  readReceipt: ReadReceipt | null;
}

export function isDelivered(message: Message | OutboxMessage): message is Message {
  return 'sequence' in message;
}

function formatSeparator(createdAt: string, previousCreatedAt: string | undefined, timeZone: string) {
  const { date, time } = getLocalDateTime(createdAt, timeZone);
  if (!previousCreatedAt || getLocalDateTime(previousCreatedAt, timeZone).date < date) {
    return joinDetails(formatDay(date), formatLocalTime(time));
  }
  return differenceInMinutes(createdAt, previousCreatedAt) >= SEPARATOR_GAP_MINUTES ? formatLocalTime(time) : undefined;
}

function formatReceipt({ sequence }: Message, readReceipt: ReadReceipt | null): string {
  return readReceipt && readReceipt.sequence >= sequence ? `Seen ${formatRecentTime(readReceipt.readAt)}` : 'Sent';
}

/** A system message has no author, although it has a sender. */
function getAuthorId(message: Message | OutboxMessage, viewerId: string): string | undefined {
  if (!isDelivered(message)) return viewerId;
  return message.kind === 'system' ? undefined : message.sender?.id;
}

/** An own message keeps its id from the outbox, so its row stays mounted on delivery. */
function getItemId(message: Message | OutboxMessage, viewerId: string): string {
  if (!isDelivered(message)) return message.clientId;
  return (message.sender?.id === viewerId && message.clientId) || message.id;
}

/** Merges the history and the outbox into rows, newest first. */
export function buildTimelineItems({ history, outbox, viewerId, readReceipt }: TimelineSource): TimelineItem[] {
  const timeZone = getDeviceTimeZone();
  const undelivered = outbox.filter(({ clientId }) => !history.some((message) => message.clientId === clientId));
  const messages = [...undelivered.reverse(), ...history];
  const lastMessage = history.find(({ kind }) => kind !== 'system');
  const unansweredMessage = lastMessage?.sender?.id === viewerId ? lastMessage : undefined;

  return messages.map((message, index) => {
    const previous = messages[index + 1];
    const separator = formatSeparator(message.createdAt, previous?.createdAt, timeZone);
    const hasSameAuthor = previous && getAuthorId(previous, viewerId) === getAuthorId(message, viewerId);
    return {
      id: getItemId(message, viewerId),
      message,
      separator,
      isGroupStart: separator !== undefined || !hasSameAuthor,
      receipt: message === unansweredMessage ? formatReceipt(message, readReceipt) : undefined,
    };
  });
}
