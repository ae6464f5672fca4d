import { screen } from '@testing-library/react-native';
import { createErrorResponse, mockApi } from '@test/api';
import { addToNow } from '@test/clock';
import { moveMap } from '@test/fakes/FakeMapView';
import { renderScreen } from '@test/renderScreen';
import { SuggestPlaceScreen } from './SuggestPlaceScreen';

const POSITION = { lat: 60.1807, lng: 24.9989 };
const CREATION = { name: 'Sompasauna', category: 'beach', ...POSITION } as const;

const getSendButton = () => screen.getByRole('button', { name: 'Send suggestion' });

async function renderFilledForm() {
  const requests = mockApi('createPlaceSuggestion', {
    ...CREATION,
    id: 'suggestion-1',
    status: 'pending',
    placeId: null,
    createdAt: addToNow({}),
  });
  const result = await renderScreen(SuggestPlaceScreen, { params: { name: 'Sompasauna' } });
  await result.user.press(screen.getByRole('radio', { name: 'Beach' }));
  moveMap({ center: POSITION, zoom: 17 });
  return { ...result, requests };
}

it("sends the name, the category and the map's centre", async () => {
  const { user, requests } = await renderFilledForm();

  await user.press(getSendButton());
  await screen.findByText('Thanks for the tip');

  expect(requests).toMatchObject([{ body: CREATION }]);
});

it('leaves without a question once the suggestion is sent', async () => {
  const { user, hasGoneBack } = await renderFilledForm();

  await user.press(getSendButton());
  await user.press(await screen.findByRole('button', { name: 'Done' }));

  expect(hasGoneBack()).toBe(true);
});

it('names each missing field', async () => {
  const { user } = await renderScreen(SuggestPlaceScreen);

  await user.press(getSendButton());

  expect(await screen.findByText('Enter the name of the place')).toBeOnTheScreen();
  expect(screen.getByText('Choose what kind of place it is')).toBeOnTheScreen();
});

it('refuses a position that was chosen from far away', async () => {
  const { user } = await renderFilledForm();
  moveMap({ center: POSITION, zoom: 9 });

  await user.press(getSendButton());

  expect(await screen.findByText(/Zoom in until/)).toBeOnTheScreen();
});

it('keeps the input after a refusal', async () => {
  const { user } = await renderFilledForm();
  mockApi('createPlaceSuggestion', createErrorResponse('rate_limited'));

  await user.press(getSendButton());
  await screen.findByText(/plenty of suggestions/);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sompasauna');
});

it('asks before discarding the input', async () => {
  const { user } = await renderFilledForm();

  await user.press(screen.getByRole('button', { name: 'Close' }));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('disables sending offline', async () => {
  await renderScreen(SuggestPlaceScreen, { isOffline: true });

  expect(getSendButton()).toBeDisabled();
});

it('reports an incomplete form in a toast', async () => {
  const { user } = await renderScreen(SuggestPlaceScreen);

  await user.press(screen.getByRole('button', { name: 'Send suggestion' }));

  expect(await screen.findByText('Add a name, a position and a kind of place.')).toBeOnTheScreen();
});
