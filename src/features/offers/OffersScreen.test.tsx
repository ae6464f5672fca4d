import { screen } from '@testing-library/react-native';
import { setExploredArea } from '@/features/map/exploredArea';
import { mockApi } from '@test/api';
import { buildOffer } from '@test/builders/offer';
import { buildPage } from '@test/builders/page';
import { renderScreen } from '@test/renderScreen';
import { OffersScreen } from './OffersScreen';

const findOfferCard = () => screen.findByRole('button', { name: /2 for 1 filter coffee/ });

it("opens an offer's place", async () => {
  mockApi('listNearbyOffers', buildPage([buildOffer()]));
  const { user, onNavigate } = await renderScreen(OffersScreen);

  await user.press(await findOfferCard());

  expect(onNavigate).toHaveBeenCalledWith('PlaceDetail', { placeId: 'place-1' });
});

it('requests the offers of another city that the map shows', async () => {
  const requests = mockApi('listNearbyOffers', buildPage([buildOffer()]));
  setExploredArea({ center: { lat: 61.5, lng: 23.79 }, cityName: 'Tampere' });
  await renderScreen(OffersScreen);

  await findOfferCard();

  expect(requests.at(-1)?.query).toEqual({ lat: '61.5', lng: '23.79' });
});

it.each([
  ['shows', { lat: 60.19, lng: 24.96 }, 1],
  ['omits', { lat: 61.5, lng: 23.79 }, 0],
])('%s the distance for a member in Helsinki whose map is at %j', async (_verb, center, expectedCount) => {
  mockApi('listNearbyOffers', buildPage([buildOffer()]));
  setExploredArea({ center, cityName: null });
  await renderScreen(OffersScreen);

  await findOfferCard();

  expect(screen.queryAllByText(/ km$/)).toHaveLength(expectedCount);
});

it('measures from the member while the map shows their surroundings', async () => {
  const requests = mockApi('listNearbyOffers', buildPage([buildOffer()]));
  setExploredArea({ center: { lat: 60.19, lng: 24.96 }, cityName: 'Helsinki' });
  await renderScreen(OffersScreen);

  await findOfferCard();

  expect(requests.at(-1)?.query).toEqual({ lat: '60.17', lng: '24.94' });
});

it('filters by category', async () => {
  const gymOffer = buildOffer({ title: 'First class free' });
  mockApi('listNearbyOffers', ({ query }) => buildPage([query.category === 'gym' ? gymOffer : buildOffer()]));
  const { user } = await renderScreen(OffersScreen);

  await user.press(screen.getByRole('radio', { name: 'Gyms' }));

  expect(await screen.findByText('First class free')).toBeOnTheScreen();
});

it('clears a category that has no offers', async () => {
  mockApi('listNearbyOffers', ({ query }) => buildPage(query.category ? [] : [buildOffer()]));
  const { user } = await renderScreen(OffersScreen);
  await user.press(screen.getByRole('radio', { name: 'Gyms' }));

  await user.press(await screen.findByRole('button', { name: 'Show all offers' }));

  expect(await findOfferCard()).toBeOnTheScreen();
});
