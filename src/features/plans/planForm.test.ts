import { buildOwnPlan, buildPlaceDetail, TODAY, TOMORROW } from '@test/builders/plan';
import { buildRules } from '@test/builders/rules';
import { TIME_ZONE } from '@test/clock';
import { buildDefaultValues, createPlanSchema } from './planForm';

describe('buildDefaultValues', () => {
  it('selects the next preset window that has not started', () => {
    expect(buildDefaultValues(buildPlaceDetail())).toMatchObject({ date: TODAY, windowStart: '14:00' });
  });

  it("reads the current time in the place's time zone", () => {
    const place = buildPlaceDetail({ timeZone: 'Asia/Tokyo' });

    expect(buildDefaultValues(place)).toMatchObject({ date: TOMORROW, windowStart: '10:00' });
  });

  it('starts from preferredDate', () => {
    expect(buildDefaultValues(buildPlaceDetail(), '2027-02-01').date).toBe('2027-02-01');
  });

  it('skips a date that already has a plan at the place', () => {
    const place = buildPlaceDetail({ ownPlans: [buildOwnPlan({ date: TODAY })] });

    expect(buildDefaultValues(place).date).toBe(TOMORROW);
  });

  it('selects the evening for a concert', () => {
    expect(buildDefaultValues(buildPlaceDetail({ defaultActivityType: 'concerts' })).windowStart).toBe('18:00');
  });
});

describe('createPlanSchema', () => {
  const validateWindow = (windowStart: string, windowEnd: string) =>
    createPlanSchema(TIME_ZONE, buildRules().limits).validateSync({
      date: TODAY,
      windowStart,
      windowEnd,
      activityType: 'coffee',
    });

  it.each([
    ['22:00', '02:00'],
    ['08:00', '20:00'],
    ['11:00', '12:01'],
  ])('accepts %s to %s at noon', (windowStart, windowEnd) => {
    expect(validateWindow(windowStart, windowEnd)).toMatchObject({ windowStart, windowEnd });
  });

  it.each([
    ['14:00', '14:00', 'Choose an end time after the start.'],
    ['08:00', '20:01', 'A plan can last up to 12 hours.'],
    ['10:00', '12:00', 'That time has passed.'],
  ])('rejects %s to %s at noon', (windowStart, windowEnd, expectedMessage) => {
    expect(() => validateWindow(windowStart, windowEnd)).toThrow(expectedMessage);
  });
});
