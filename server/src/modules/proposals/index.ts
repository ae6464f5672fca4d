import { defineScheduledJob } from '../../jobs/job.ts';
import type { Module } from '../module.ts';
import { proposalErrors } from './proposal.errors.ts';
import { proposalUpdateEvent } from './proposal.events.ts';
import { proposalModel } from './proposal.model.ts';
import { proposalRoutes } from './proposal.routes.ts';
import { expireProposals } from './proposalClosing.service.ts';

export const proposalsModule: Module = {
  models: [proposalModel],
  routes: proposalRoutes,
  errors: proposalErrors,
  serverEvents: [proposalUpdateEvent],
  // The wrapper keeps the scheduler's payload out of the `filter` parameter.
  jobs: [defineScheduledJob('expire_proposals', '* * * * *', (context) => expireProposals(context))],
};
