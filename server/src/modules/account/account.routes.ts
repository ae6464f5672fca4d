import { defineRoute } from '../../http/route.ts';
import { accountGuard } from '../auth/auth.guards.ts';
import { deleteAccount } from './deletion.service.ts';
import { loadExport, writeExportArchive } from './export.service.ts';

export const accountRoutes = [
  defineRoute({
    method: 'get',
    path: '/me/export',
    operationId: 'exportOwnData',
    summary: "Download the caller's data and photos as a zip archive",
    guard: accountGuard,
    rateLimit: { name: 'export', maxCount: 10, windowSeconds: 3600 },
    responseContentType: 'application/zip',
    async handler({ context, accountId, viewer, response }) {
      const content = await loadExport(context, accountId, viewer?.id ?? null);
      await writeExportArchive(context, content, response.attachment('samespot-data.zip'));
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/me',
    operationId: 'deleteOwnAccount',
    summary: "Delete the caller's account",
    guard: accountGuard,
    handler: ({ context, accountId, email }) => deleteAccount(context, { id: accountId, email }),
  }),
];
