import { randomUUID } from 'node:crypto';
import type { Socket } from 'socket.io-client';
import { assert, describe, expect, it } from 'vitest';
import type { MessageCreation } from '../../src/modules/chat/message.schemas.ts';
import { CoinLedgerEntry } from '../../src/modules/coins/coinLedgerEntry.model.ts';
import { createTestEvent } from '../factories/events.ts';
import { createTestMatch } from '../factories/matches.ts';
import type { TestMember } from '../factories/profiles.ts';
import { repeatConcurrently } from '../requests.ts';
import type { ServerProcess } from '../serverProcess.ts';
import { connectTestSocket, waitForEvent } from '../sockets.ts';
import { setUpCluster } from './setUpCluster.ts';
import { lockTable } from './tableLock.ts';

interface Spend {
  member: TestMember;
  path: string;
}

const MATCH_COUNT = 6;
const MESSAGE_COUNT = 20;

const { server, first, second } = setUpCluster();

async function createChat() {
  const { id: threadId, members } = await createTestMatch(server, { isUnlocked: true });
  const socket = await connectTestSocket(first.process.url, members[0].token);
  const outbox = Array.from({ length: MESSAGE_COUNT }, () => ({ threadId, clientId: randomUUID(), body: 'Hello' }));
  return { threadId, sender: members[0], recipient: members[1], socket, outbox };
}

/** Each member spends twice: on an unlock and on joining one event. */
async function createSpends() {
  const event = await createTestEvent(server, { capacity: MATCH_COUNT + 1 });
  const matches = await repeatConcurrently(MATCH_COUNT, () => createTestMatch(server, { place: event.place }));
  return matches.flatMap(({ id, members: [member] }) => [
    { member, path: `/matches/${id}/unlock` },
    { member, path: `/events/${event.id}/join` },
  ]);
}

const sendMessages = (socket: Socket, messages: MessageCreation[]) =>
  messages.map((message) => socket.emitWithAck('message:send', message));
const sendSpends = ({ process }: { process: ServerProcess }, spends: Spend[]) =>
  spends.map(async ({ member, path }) => process.request(member).post(path));
const getSortedClientIds = (messages: MessageCreation[]) => messages.map(({ clientId }) => clientId).toSorted();

/** Kills the first instance with two spends committed, others in open transactions, and messages in flight. */
async function killDuringTraffic() {
  const [chat, spends] = [await createChat(), await createSpends()];
  await Promise.all(sendSpends(first, spends.slice(0, 2)));
  const lock = await lockTable(server, 'event_attendees');
  const spendResults = Promise.allSettled(sendSpends(first, spends.slice(2, 6)));
  await lock.waitForBlockedStatement();

  const acknowledgements = sendMessages(chat.socket, chat.outbox);
  await Promise.any(acknowledgements);
  await first.process.stop('SIGKILL');
  await Promise.all([spendResults, lock.release()]);

  const acknowledgedMessages = (await Promise.allSettled(acknowledgements)).flatMap((result) =>
    result.status === 'fulfilled' ? (result.value.data ?? []) : [],
  );
  return { chat, spends, acknowledgedMessages };
}

/** One statement, so that both lists come from the same snapshot. */
async function listChargesAndPurchases(freeMatchId: string) {
  const [row] = await server.context.database.selectRows<{ chargedIds: string[]; purchasedIds: string[] }>(
    `SELECT
       ARRAY(SELECT ref_id FROM ${CoinLedgerEntry.tableName} WHERE reason IN ('unlock_chat', 'join_event') ORDER BY 1)
         AS "chargedIds",
       ARRAY(
         SELECT id FROM matches WHERE chat_unlocked AND id <> $freeMatchId
         UNION ALL SELECT join_id FROM event_attendees WHERE join_id IS NOT NULL ORDER BY 1
       ) AS "purchasedIds"`,
    { freeMatchId },
  );
  assert(row);
  return row;
}

describe('an instance that is killed', () => {
  it('loses no acknowledged message, and a resend to the other instance duplicates none', async () => {
    const { chat, acknowledgedMessages } = await killDuringTraffic();
    const listMissedMessages = async () => {
      const request = second.process.request(chat.recipient).get(`/threads/${chat.threadId}/messages?afterSequence=0`);
      return (await request.expect(200)).body.items;
    };
    expect(acknowledgedMessages).not.toEqual([]);
    expect(await listMissedMessages()).toEqual(expect.arrayContaining(acknowledgedMessages));

    await Promise.all(sendMessages(await connectTestSocket(second.process.url, chat.sender.token), chat.outbox));

    expect(getSortedClientIds(await listMissedMessages())).toEqual(getSortedClientIds(chat.outbox));
  });

  it('leaves a ledger that agrees with unlocks and attendances, also after every spend is retried', async () => {
    const { chat, spends } = await killDuringTraffic();
    const afterKill = await listChargesAndPurchases(chat.threadId);

    await Promise.all(sendSpends(second, spends));
    const afterRetry = await listChargesAndPurchases(chat.threadId);

    expect(afterKill.chargedIds).toEqual(afterKill.purchasedIds);
    expect(afterRetry.chargedIds).toEqual(afterRetry.purchasedIds);
    expect(afterRetry.chargedIds).toHaveLength(spends.length);
  });
});

describe('an instance that receives SIGTERM', () => {
  it('lets its sockets reconnect, finishes a running request and publishes its event before it exits', async () => {
    const { id, members } = await createTestMatch(server);
    const socket = await connectTestSocket(first.process.url, members[0].token);
    const unlockEvent = waitForEvent(await connectTestSocket(second.process.url, members[1].token), 'chat:unlocked');
    const lock = await lockTable(server, CoinLedgerEntry.tableName);
    const [response] = sendSpends(first, [{ member: members[0], path: `/matches/${id}/unlock` }]);
    await lock.waitForBlockedStatement();

    const exitCode = first.process.stop('SIGTERM');
    expect(await waitForEvent(socket, 'disconnect')).toBe('transport close');
    await lock.release();

    expect(await response).toMatchObject({ status: 200 });
    expect(await unlockEvent).toEqual({ threadId: id });
    expect(await exitCode).toBe(0);
  });
});
