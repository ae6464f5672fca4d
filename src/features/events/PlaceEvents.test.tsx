import { screen } from '@testing-library/react-native';
import { createErrorResponse, mockApi } from '@test/api';
import { buildEvent } from '@test/builders/event';
import { buildPage } from '@test/builders/page';
import { renderScreen } from '@test/renderScreen';
import { PlaceEvents } from './PlaceEvents';

it('opens an event of the place', async () => {
  mockApi('listPlaceEvents', buildPage([buildEvent()]));
  const { user, onNavigate } = await renderScreen(() => <PlaceEvents placeId="place-1" />);

  await user.press(await screen.findByRole('button', { name: /Tomorrow, 18:00/ }));

  expect(onNavigate).toHaveBeenCalledWith('EventDetail', { eventId: 'event-1' });
});

it('reports a failed read', async () => {
  mockApi('listPlaceEvents', createErrorResponse('internal_error'));

  await renderScreen(() => <PlaceEvents placeId="place-1" />);

  expect(await screen.findByText("Couldn't load events")).toBeOnTheScreen();
});
