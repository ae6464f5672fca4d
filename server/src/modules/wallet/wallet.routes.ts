import { timeCursorQuerySchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { memberGuard } from '../auth/auth.guards.ts';
import { ledgerPageSchema, walletSchema } from './wallet.schemas.ts';
import { getWallet, listLedgerEntries } from './wallet.service.ts';

export const walletRoutes = [
  defineRoute({
    method: 'get',
    path: '/wallet',
    operationId: 'getWallet',
    summary: "Get the caller's balance and invite code",
    guard: memberGuard,
    response: walletSchema,
    handler: ({ context, viewer }) => getWallet(context, viewer.id),
  }),
  defineRoute({
    method: 'get',
    path: '/wallet/ledger',
    operationId: 'listLedgerEntries',
    summary: "List the caller's ledger entries, newest first",
    guard: memberGuard,
    query: timeCursorQuerySchema,
    response: ledgerPageSchema,
    handler: ({ context, viewer, query }) => listLedgerEntries(context, viewer.id, query.cursor),
  }),
];
