import { screen } from '@testing-library/react-native';
import type { MeetupSummary } from '@/api/generated';
import { createErrorResponse, mockApi } from '@test/api';
import { buildMeetup } from '@test/builders/meetup';
import { buildPage } from '@test/builders/page';
import { buildPlaceSummary } from '@test/builders/place';
import { buildOwnPlan, buildPlaceDetail, TOMORROW } from '@test/builders/plan';
import { renderScreen } from '@test/renderScreen';
import { MyPlansScreen } from './MyPlansScreen';

const PLAN = buildOwnPlan();
const MEETUP = buildMeetup({ place: buildPlaceSummary({ name: 'Kappeli' }), startsAt: `${TOMORROW}T16:00:00.000Z` });

function renderPlans(plans = [PLAN], meetups: MeetupSummary[] = []) {
  mockApi('listOwnPlans', { items: plans });
  mockApi('listUpcomingMeetups', buildPage(meetups));
  return renderScreen(MyPlansScreen);
}

async function choosePlanOption(name: string, plan = PLAN) {
  const view = await renderPlans([plan]);
  await view.user.press(await screen.findByRole('button', { name: /Plan options/ }));
  await view.user.press(screen.getByRole('button', { name }));
  return view;
}

it('orders plans and meetups together by start time', async () => {
  const place = buildPlaceSummary({ name: 'Oodi' });
  await renderPlans([PLAN, buildOwnPlan({ id: 'plan-2', place, startsAt: '2027-01-15T08:00:00.000Z' })], [MEETUP]);

  const titles = await screen.findAllByText(/^(Café Regatta|Kappeli with Aino|Oodi)$/);

  expect(titles.map(({ props }) => props.children)).toEqual(['Café Regatta', 'Kappeli with Aino', 'Oodi']);
});

it("labels a window whose time zone differs from the phone's", async () => {
  await renderPlans([buildOwnPlan({ place: buildPlaceSummary({ timeZone: 'Europe/Lisbon' }) })]);

  expect(await screen.findByText('10:00–12:00 (Lisbon time) · Coffee')).toBeOnTheScreen();
});

it('opens a meetup', async () => {
  const { user, onNavigate } = await renderPlans([], [MEETUP]);

  await user.press(await screen.findByRole('button', { name: /Kappeli with Aino/ }));

  expect(onNavigate).toHaveBeenCalledWith('MeetupDetail', { meetupId: 'meetup-1' });
});

it("opens a plan's place on the plan's date", async () => {
  const { user, onNavigate } = await renderPlans();

  await user.press(await screen.findByRole('button', { name: /^Café Regatta/ }));

  expect(onNavigate).toHaveBeenCalledWith('PlaceDetail', { placeId: 'place-1', date: TOMORROW });
});

it('updates an edited plan', async () => {
  const requests = mockApi('updatePlan', PLAN);
  mockApi('getPlace', buildPlaceDetail({ ownPlans: [PLAN] }));
  const { user } = await choosePlanOption('Edit plan');

  await user.press(await screen.findByRole('radio', { name: 'Afternoon' }));
  await user.press(screen.getByRole('button', { name: 'Save changes' }));
  await screen.findByText('Plan updated');

  expect(requests).toMatchObject([
    { path: { id: 'plan-1' }, body: { date: TOMORROW, windowStart: '14:00', windowEnd: '16:00' } },
  ]);
});

it("keeps yesterday's date when editing an overnight plan", async () => {
  mockApi('getPlace', buildPlaceDetail());

  await choosePlanOption('Edit plan', buildOwnPlan({ date: '2027-01-12', windowStart: '23:00', windowEnd: '03:00' }));

  expect(await screen.findByRole('radio', { name: 'Tuesday 12 January' })).toBeChecked();
});

it('removes a plan after a confirmed deletion', async () => {
  mockApi('deletePlan', () => void mockApi('listOwnPlans', { items: [] }));
  const { user } = await choosePlanOption('Delete plan');

  await user.press(await screen.findByRole('button', { name: 'Delete' }));

  expect(await screen.findByRole('heading', { name: 'No plans yet' })).toBeOnTheScreen();
});

it('loads the list on Retry after one of its two requests has failed', async () => {
  mockApi('listOwnPlans', { items: [PLAN] });
  mockApi('listUpcomingMeetups', createErrorResponse('internal_error'));
  const { user } = await renderScreen(MyPlansScreen);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  mockApi('listUpcomingMeetups', buildPage([]));

  await user.press(retryButton);

  expect(await screen.findByText('Café Regatta')).toBeOnTheScreen();
});
