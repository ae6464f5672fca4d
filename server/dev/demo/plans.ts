import { createPlan } from '../../src/modules/plans/plan.service.ts';
import type { DemoContext } from './demoContext.ts';
import type { MemberKey } from './memberDefinitions.ts';
import type { PlaceKey } from './places.ts';
import { getPastContext, getRelativeDate } from './timeline.ts';

const WINDOWS = {
  morning: { windowStart: '10:00', windowEnd: '12:00' },
  afternoon: { windowStart: '14:00', windowEnd: '16:30' },
  evening: { windowStart: '18:00', windowEnd: '23:00' },
};

const PLANS: [place: PlaceKey, dayOffset: number, period: keyof typeof WINDOWS, members: MemberKey[]][] = [
  ['cafeAalto', 0, 'evening', ['yuki']],
  ['cafeAalto', 1, 'morning', ['sofia', 'aino', 'emma']],
  ['cafeAalto', 1, 'afternoon', ['mateo', 'elias']],
  ['cafeAalto', 1, 'evening', ['zara']],
  ['cafeAalto', 2, 'morning', ['kenji', 'saara']],
  ['cafeEngel', 0, 'evening', ['clara', 'henrik']],
  ['cafeEngel', 2, 'morning', ['priya', 'lucia']],
  ['cafeEkberg', 3, 'morning', ['maya', 'hana']],
  ['lasipalatsi', 1, 'evening', ['ines', 'viktor']],
  ['lasipalatsi', 4, 'evening', ['leila', 'jonas']],
  ['lasipalatsi', 0, 'evening', ['sasha', 'samir']],
  ['esplanade', 1, 'afternoon', ['noor', 'amara', 'maya']],
  ['kaisaniemi', 1, 'morning', ['helmi', 'mikko']],
  ['kaisaniemi', 3, 'afternoon', ['sofia', 'jonas', 'samir']],
  ['gym', 0, 'evening', ['leo', 'daniel']],
  ['gym', 2, 'evening', ['leo', 'anton']],
  ['tennisCourts', 4, 'afternoon', ['arjun', 'kofi']],
  ['musiikkitalo', 5, 'evening', ['sofia', 'zara', 'mei', 'tomas', 'kofi', 'lumi']],
  ['theatre', 6, 'evening', ['clara', 'henrik', 'lucia', 'saara']],
  ['library', 1, 'afternoon', ['venla', 'onni', 'iida', 'robin', 'hana']],
  ['beach', 2, 'morning', ['oskar', 'freya']],
  ['runningRoute', 1, 'morning', ['nia', 'daniel']],
  ['runningRoute', 6, 'morning', ['aino', 'mateo']],
];

export async function createPlans({ context, members, places }: DemoContext): Promise<void> {
  // Made in the past, so that a window that has already ended today is still valid.
  const pastContext = getPastContext(context, { days: 2 });
  for (const [placeKey, dayOffset, period, memberKeys] of PLANS) {
    const plan = { placeId: places[placeKey].id, date: getRelativeDate(context, dayOffset), ...WINDOWS[period] };
    for (const key of memberKeys) await createPlan(pastContext, members[key].id, plan);
  }
}
