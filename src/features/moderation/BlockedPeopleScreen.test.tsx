import { screen } from '@testing-library/react-native';
import type { Block } from '@/api/generated';
import { mockApi } from '@test/api';
import { buildPage } from '@test/builders/page';
import { renderScreen } from '@test/renderScreen';
import { BlockedPeopleScreen } from './BlockedPeopleScreen';

const BLOCK: Block = {
  id: 'block-1',
  firstName: 'Mateo',
  photo: null,
  matchPlaceName: null,
  createdAt: '2027-01-05T23:00:00Z',
};

it("dates a block on the phone's calendar", async () => {
  mockApi('listBlocks', buildPage([BLOCK]));

  await renderScreen(BlockedPeopleScreen);

  expect(await screen.findByText('Since 6 Jan 2027')).toBeOnTheScreen();
});

it('names a hidden member by the place of the match', async () => {
  mockApi('listBlocks', buildPage([{ ...BLOCK, firstName: null, matchPlaceName: 'Café Aalto' }]));

  await renderScreen(BlockedPeopleScreen);

  expect(await screen.findByText('Match at Café Aalto')).toBeOnTheScreen();
});

it('removes a member from the list after a confirmed unblock', async () => {
  const requests = mockApi('deleteBlock');
  mockApi('listBlocks', () => buildPage(requests.length > 0 ? [] : [BLOCK]));
  const { user } = await renderScreen(BlockedPeopleScreen);

  await user.press(await screen.findByRole('button', { name: 'Unblock Mateo' }));
  await user.press(screen.getByLabelText('Unblock'));

  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
  expect(requests).toMatchObject([{ path: { id: 'block-1' } }]);
});
