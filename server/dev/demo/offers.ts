import { Op } from 'sequelize';
import type { Context } from '../../src/context.ts';
import { Offer } from '../../src/modules/offers/offer.model.ts';
import type { DemoContext } from './demoContext.ts';
import type { PlaceKey } from './places.ts';
import { getRelativeDate, getRelativeTime } from './timeline.ts';

const OFFERS: [place: PlaceKey, title: string, details: string, remainingDayCount: number][] = [
  ['cafeAalto', '2 for 1 filter coffee', 'Weekdays before 11:00', 18],
  ['cafeEkberg', 'Free cinnamon bun', 'With any two hot drinks', 6],
  ['kappeli', '15% off lunch for two', 'Monday to Friday, 11:00 to 14:00', 25],
  ['gym', 'Bring a friend for free', 'One day pass with every visit', 40],
  ['musiikkitalo', 'Last-minute seats for €10', 'At the box office, one hour before the concert', 2],
  ['tennisCourts', 'Rackets on the house', 'With any court booking', 12],
];

const DEMO_OFFER_FILTER = { title: OFFERS.map(([, title]) => title), details: OFFERS.map(([, , details]) => details) };

export async function hasCurrentOffers(context: Context): Promise<boolean> {
  const createdAt = { [Op.gte]: getRelativeTime(context, 0, '00:00') };
  return (await Offer.count({ where: { ...DEMO_OFFER_FILTER, createdAt } })) > 0;
}

export async function deleteOffers(): Promise<void> {
  await Offer.destroy({ where: DEMO_OFFER_FILTER });
}

export async function createOffers({ context, places }: DemoContext): Promise<void> {
  for (const [placeKey, title, details, remainingDayCount] of OFFERS) {
    await Offer.create({
      placeId: places[placeKey].id,
      title,
      details,
      validFrom: getRelativeDate(context, -7),
      validTo: getRelativeDate(context, remainingDayCount),
      createdAt: context.clock.now(),
    });
  }
}
