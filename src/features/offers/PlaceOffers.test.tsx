import { screen } from '@testing-library/react-native';
import { createErrorResponse, mockApi } from '@test/api';
import { buildOffer } from '@test/builders/offer';
import { buildPage } from '@test/builders/page';
import { renderScreen } from '@test/renderScreen';
import { PlaceOffers } from './PlaceOffers';

const renderOffers = () => renderScreen(() => <PlaceOffers placeId="place-1" />);

it.each([
  [0, 'Ends today'],
  [1, 'Ends tomorrow'],
  [2, 'Until 31 Jan'],
])('labels remainingDayCount %i as "%s"', async (remainingDayCount, expected) => {
  mockApi('listPlaceOffers', buildPage([buildOffer({ remainingDayCount })]));
  await renderOffers();

  expect(await screen.findByText(`Weekdays before 11:00 · ${expected}`)).toBeOnTheScreen();
});

it('loads the next page on request', async () => {
  const nextPage = buildPage([buildOffer({ id: 'offer-2', title: 'Free bun' })]);
  mockApi('listPlaceOffers', ({ query }) => (query.cursor ? nextPage : buildPage([buildOffer()], 'cursor-1')));
  const { user } = await renderOffers();

  await user.press(await screen.findByRole('button', { name: 'More offers' }));

  expect(await screen.findByText('Free bun')).toBeOnTheScreen();
});

it('loads the offers on Retry after a failure', async () => {
  mockApi('listPlaceOffers', createErrorResponse('internal_error'));
  const { user } = await renderOffers();
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  mockApi('listPlaceOffers', buildPage([buildOffer()]));

  await user.press(retryButton);

  expect(await screen.findByText('2 for 1 filter coffee')).toBeOnTheScreen();
});
