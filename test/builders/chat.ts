import type { Message, MessagePage, Proposal, ThreadDetail } from '@/api/generated';
import { addToNow, NOW } from '../clock';
import { buildPlaceSummary } from './place';
import { buildOwnProfile, buildProfileSummary } from './profile';

export const THREAD_ID = 'thread-1';

/** An unlocked match with Aino. */
export function buildThread(overrides: Partial<ThreadDetail> = {}): ThreadDetail {
  return {
    id: THREAD_ID,
    kind: 'match',
    partner: buildProfileSummary(),
    event: null,
    isLocked: false,
    lastMessage: null,
    lastActivityAt: NOW,
    unreadCount: 0,
    intent: 'friends',
    place: buildPlaceSummary(),
    memberCount: 2,
    unlockCost: 10,
    lastReadSequence: 0,
    partnerReadReceipt: null,
    pendingProposal: null,
    sendRefusal: null,
    allowedActions: ['send', 'propose', 'unmatch'],
    ...overrides,
  };
}

export function buildLockedThread(overrides: Partial<ThreadDetail> = {}): ThreadDetail {
  return buildThread({
    isLocked: true,
    sendRefusal: 'chat_locked',
    allowedActions: ['unlock', 'unmatch'],
    ...overrides,
  });
}

export function buildEventThread(overrides: Partial<ThreadDetail> = {}): ThreadDetail {
  const event = { title: 'Easy 5k', category: 'running_route', cover: null } as const;
  return buildThread({ kind: 'event', partner: null, event, memberCount: 7, allowedActions: ['send'], ...overrides });
}

/** A text from Aino. */
export function buildMessage({ sequence = 1, ...overrides }: Partial<Message> = {}): Message {
  return {
    id: `message-${sequence}`,
    threadId: THREAD_ID,
    sequence,
    clientId: null,
    sender: buildProfileSummary(),
    kind: 'text',
    body: `Message ${sequence}`,
    systemCode: null,
    proposal: null,
    removalReason: null,
    createdAt: NOW,
    ...overrides,
  };
}

export function buildOwnMessage(overrides: Partial<Message> = {}): Message {
  return buildMessage({ sender: buildOwnProfile(), ...overrides });
}

/** `messages` are oldest first. */
export function buildMessagePage(messages: Message[], hasMore = false): MessagePage {
  return { items: [...messages].reverse(), hasMore };
}

/** Aino's pending proposal for tomorrow at 12:00. */
export function buildProposal(overrides: Partial<Proposal> = {}): Proposal {
  return {
    id: 'proposal-1',
    matchId: THREAD_ID,
    isOwn: false,
    place: buildPlaceSummary(),
    startsAt: addToNow({ days: 1 }),
    bill: 'split',
    status: 'pending',
    meetup: null,
    allowedActions: ['accept', 'counter', 'decline'],
    ...overrides,
  };
}
