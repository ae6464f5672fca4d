import { screen, waitFor } from '@testing-library/react-native';
import type { PlaceDetail } from '@/api/generated';
import { Button } from '@/components/Button';
import { createErrorResponse, mockApi } from '@test/api';
import { buildGoingDay, buildOwnPlan, buildPlaceDetail, TOMORROW } from '@test/builders/plan';
import type { DeviceOptions } from '@test/device';
import { confirmPicker } from '@test/fakes/FakeDateTimePicker';
import { renderScreen } from '@test/renderScreen';
import { PlanSheet } from './PlanSheet';
import { usePlanSheet } from './usePlanSheet';

const getButton = (name: string) => screen.getByRole('button', { name });
const getRadio = (name: string) => screen.getByRole('radio', { name });
const queryTitle = () => screen.queryByRole('heading', { name: 'When are you going?' });

function PlanSheetWithTrigger() {
  const { sheetProps, addPlan } = usePlanSheet();
  return (
    <>
      <Button label="Open" onPress={() => addPlan(buildPlaceDetail(), TOMORROW)} />
      <PlanSheet {...sheetProps} />
    </>
  );
}

/** Opens on tomorrow morning, unless the member has a plan that day. */
async function renderSheet(place: Partial<PlaceDetail> = {}, device: DeviceOptions = {}) {
  mockApi('getPlace', buildPlaceDetail(place));
  const view = await renderScreen(PlanSheetWithTrigger, device);
  await view.user.press(getButton('Open'));
  await screen.findByText('Add my plan');
  return view;
}

it('creates a plan for the chosen day, day period and activity', async () => {
  const requests = mockApi('createPlan', buildOwnPlan());
  const { user } = await renderSheet();

  await user.press(getRadio('Friday 15 January'));
  await user.press(getRadio('Evening'));
  await user.press(getRadio('Hanging out'));
  await user.press(getButton('Add my plan'));

  await waitFor(() => expect(queryTitle()).toBeNull());
  expect(requests.map(({ body }) => body)).toEqual([
    { placeId: 'place-1', date: '2027-01-15', windowStart: '18:00', windowEnd: '20:00', activityType: 'hangout' },
  ]);
});

it("preselects the place's activity type", async () => {
  await renderSheet({ defaultActivityType: 'running' });

  expect(getRadio('Running')).toBeChecked();
});

it('keeps the duration when the start moves', async () => {
  const { user } = await renderSheet();

  await user.press(getButton('From: 10:00'));
  await confirmPicker('23:30');

  expect(getButton('Until: 01:30')).toBeOnTheScreen();
  expect(screen.getByText('Next day')).toBeOnTheScreen();
});

it('shows the day period that others will see', async () => {
  const { user } = await renderSheet();

  await user.press(getButton('From: 10:00'));
  await confirmPicker('17:00');

  expect(screen.getByText(/“Tomorrow evening”/)).toBeOnTheScreen();
});

it('tells a hidden member that nobody sees the plan', async () => {
  await renderSheet({}, { profile: { visible: false } });

  expect(screen.getByText(/nobody sees this plan/)).toBeOnTheScreen();
});

it('counts the members going in the same day period', async () => {
  await renderSheet({ goingDays: [buildGoingDay(TOMORROW, 2)] });

  expect(screen.getByText('2 people are going that morning too')).toBeOnTheScreen();
});

it('marks the days on which members are going', async () => {
  await renderSheet({ goingDays: [buildGoingDay('2027-01-15', 3)] });

  expect(getRadio('Friday 15 January, 3 going')).toBeOnTheScreen();
});

it('warns that a second plan for the same day replaces the first', async () => {
  const { user } = await renderSheet({ ownPlans: [buildOwnPlan()] });

  await user.press(getRadio('Thursday 14 January'));

  expect(screen.getByText('This replaces your plan for 10:00–12:00 that day.')).toBeOnTheScreen();
});

it('sends no request for an invalid window', async () => {
  const requests = mockApi('createPlan', buildOwnPlan());
  const { user } = await renderSheet();

  await user.press(getButton('Until: 12:00'));
  await confirmPicker('23:00');
  await user.press(getButton('Add my plan'));

  expect(await screen.findByText('A plan can last up to 12 hours.')).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

it('clears the window error after a correction', async () => {
  const { user } = await renderSheet();
  await user.press(getButton('Until: 12:00'));
  await confirmPicker('23:00');
  await screen.findByRole('alert');

  await user.press(getRadio('Evening'));

  expect(screen.queryByRole('alert')).toBeNull();
});

it('keeps the input after a refused save', async () => {
  mockApi('createPlan', createErrorResponse('plan_limit_reached'));
  const { user } = await renderSheet();

  await user.press(getRadio('Evening'));
  await user.press(getButton('Add my plan'));

  expect(await screen.findByText(/You can't have more plans/)).toBeOnTheScreen();
  expect(getRadio('Evening')).toBeChecked();
});

it('disables saving while offline', async () => {
  const { setOnline } = await renderSheet();

  await setOnline(false);

  expect(getButton('Add my plan')).toBeDisabled();
});

it('closes an unchanged form without a confirmation', async () => {
  const { user } = await renderSheet();

  await user.press(getButton('Close'));

  expect(screen.queryByRole('heading')).toBeNull();
});

it('restores the changes on "Keep editing"', async () => {
  const { user } = await renderSheet();
  await user.press(getRadio('Evening'));

  await user.press(getButton('Close'));
  await user.press(getButton('Keep editing'));

  expect(await screen.findByRole('radio', { name: 'Evening' })).toBeChecked();
});

it('reopens with the defaults after "Discard"', async () => {
  const { user } = await renderSheet();
  await user.press(getRadio('Evening'));

  await user.press(getButton('Close'));
  await user.press(getButton('Discard'));
  await user.press(getButton('Open'));

  expect(getRadio('Morning')).toBeChecked();
});
