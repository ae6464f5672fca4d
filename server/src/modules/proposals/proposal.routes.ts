import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../lib/schemas.ts';
import { memberGuard } from '../auth/auth.guards.ts';
import {
  proposalCardSchema,
  proposalCreationSchema,
  proposalDefaultsSchema,
  proposalTermsSchema,
} from './proposal.schemas.ts';
import {
  acceptProposal,
  counterProposal,
  createProposal,
  declineProposal,
  withdrawProposal,
} from './proposal.service.ts';
import { getProposalDefaults } from './proposalDefaults.service.ts';

export const proposalRoutes = [
  defineRoute({
    method: 'get',
    path: '/matches/:id/proposal-defaults',
    operationId: 'getProposalDefaults',
    summary: 'Get the place, time and bill that prefill the proposal form',
    guard: memberGuard,
    params: idParamsSchema,
    response: proposalDefaultsSchema,
    handler: ({ context, viewer, params }) => getProposalDefaults(context, viewer, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/proposals',
    operationId: 'createProposal',
    summary: 'Propose a meetup in an unlocked match',
    guard: memberGuard,
    body: proposalCreationSchema,
    response: proposalCardSchema,
    status: 201,
    handler: ({ context, viewer, body }) => createProposal(context, viewer.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/proposals/:id/accept',
    operationId: 'acceptProposal',
    summary: 'Accept a proposal, which schedules its meetup',
    guard: memberGuard,
    params: idParamsSchema,
    response: proposalCardSchema,
    handler: ({ context, viewer, params }) => acceptProposal(context, viewer.id, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/proposals/:id/counter',
    operationId: 'counterProposal',
    summary: "Replace a received proposal with the caller's own",
    guard: memberGuard,
    params: idParamsSchema,
    body: proposalTermsSchema,
    response: proposalCardSchema,
    status: 201,
    handler: ({ context, viewer, params, body }) => counterProposal(context, viewer.id, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/proposals/:id/decline',
    operationId: 'declineProposal',
    summary: 'Decline a received proposal',
    guard: memberGuard,
    params: idParamsSchema,
    response: proposalCardSchema,
    handler: ({ context, viewer, params }) => declineProposal(context, viewer.id, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/proposals/:id/withdraw',
    operationId: 'withdrawProposal',
    summary: "Withdraw the caller's own proposal",
    guard: memberGuard,
    params: idParamsSchema,
    response: proposalCardSchema,
    handler: ({ context, viewer, params }) => withdrawProposal(context, viewer.id, params.id),
  }),
];
