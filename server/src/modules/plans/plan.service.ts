import { Op } from 'sequelize';
import type { Context } from '../../context.ts';
import { createNotFoundError } from '../../http/errors.ts';
import type { PlaceSummary } from '../places/place.schemas.ts';
import { getPublishedPlace } from '../places/place.service.ts';
import { lockActiveProfile } from '../profiles/profile.service.ts';
import { LIMITS } from '../rules/rules.constants.ts';
import { PlacePlan } from './placePlan.model.ts';
import { planErrors } from './plan.errors.ts';
import type { OwnPlan, PlanCreation, PlanUpdate } from './plan.schemas.ts';
import { serializeOwnPlan } from './plan.serializer.ts';
import { buildPlanFields } from './planFields.ts';
import { assertWindowAllowed } from './planWindow.ts';

/** The member's unexpired plans at published places, soonest first. */
export async function listOwnPlans({ clock }: Context, profileId: string): Promise<OwnPlan[]> {
  const plans = await PlacePlan.findAll({
    where: { profileId, expiresAt: { [Op.gt]: clock.now() } },
    include: { association: 'place', where: { status: 'published' } },
    order: ['id'],
  });
  return plans
    .map((plan) => serializeOwnPlan(plan, plan.place))
    .sort((first, second) => first.startsAt.localeCompare(second.startsAt));
}

function buildValidatedFields({ clock }: Context, place: PlaceSummary, input: PlanUpdate) {
  const fields = buildPlanFields(place, input);
  assertWindowAllowed(fields, place.timeZone, clock.now());
  return { ...fields, isArchived: false };
}

async function assertBelowPlanLimit(context: Context, profileId: string, replacedPlanId?: string): Promise<void> {
  const otherPlans = (await listOwnPlans(context, profileId)).filter(({ id }) => id !== replacedPlanId);
  if (otherPlans.length >= LIMITS.maxActivePlanCount) {
    throw planErrors.create('plan_limit_reached', `member already has ${LIMITS.maxActivePlanCount} active plans`);
  }
}

/** A plan for the same place and date replaces the earlier one and keeps its id, so a retry is harmless. */
export function createPlan(context: Context, profileId: string, creation: PlanCreation): Promise<OwnPlan> {
  return context.database.runInTransaction(async () => {
    await lockActiveProfile(profileId);
    const place = await getPublishedPlace(creation.placeId);
    const fields = { ...buildValidatedFields(context, place, creation), profileId, createdAt: context.clock.now() };
    const replacedPlan = await PlacePlan.findOne({ where: { profileId, placeId: place.id, date: fields.date } });
    await assertBelowPlanLimit(context, profileId, replacedPlan?.id);
    const plan = replacedPlan ? await replacedPlan.update(fields) : await PlacePlan.create(fields);
    return serializeOwnPlan(plan, place);
  });
}

/** Moving a plan to a date on which the member has another at the same place replaces that one. */
export function updatePlan(context: Context, profileId: string, planId: string, update: PlanUpdate): Promise<OwnPlan> {
  return context.database.runInTransaction(async () => {
    await lockActiveProfile(profileId);
    const plan = await PlacePlan.findOne({ where: { id: planId, profileId } });
    if (!plan || plan.expiresAt <= context.clock.now()) throw createNotFoundError('plan');
    const place = await getPublishedPlace(plan.placeId);
    const fields = buildValidatedFields(context, place, { activityType: plan.activityType, ...update });
    await PlacePlan.destroy({ where: { profileId, placeId: place.id, date: fields.date, id: { [Op.ne]: planId } } });
    return serializeOwnPlan(await plan.update(fields), place);
  });
}

export async function deletePlan(profileId: string, planId: string): Promise<void> {
  const deletedCount = await PlacePlan.destroy({ where: { id: planId, profileId } });
  if (deletedCount === 0) throw createNotFoundError('plan');
}

/**
 * Leaves a plan to the next run if it or its place is locked. A profile update needs all of the member's plans, so
 * waiting with some of them locked could deadlock with it, or delay it until an import ends.
 */
export function archiveExpiredPlans({ database, clock }: Context): Promise<void> {
  return database.executeStatement(
    `UPDATE place_plans SET is_archived = true WHERE id = ANY (ARRAY(
       SELECT plan.id FROM place_plans plan JOIN places place ON place.id = plan.place_id
       WHERE NOT is_archived AND expires_at <= $now FOR NO KEY UPDATE SKIP LOCKED
     ))`,
    { now: clock.now() },
  );
}
