import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { createPendingResponse, mockApi } from '@test/api';
import { buildPage } from '@test/builders/page';
import { renderScreen } from '@test/renderScreen';
import { emitServerEvent } from '@test/socket';
import { BlockedPeopleScreen } from './BlockedPeopleScreen';
import { VisibilitySync } from './VisibilitySync';

function ClosableMemberList() {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <>
      <VisibilitySync />
      <Button label="Toggle" onPress={() => setIsOpen(!isOpen)} />
      {isOpen && <BlockedPeopleScreen />}
    </>
  );
}

async function renderLoadedList() {
  const block = { id: '1', firstName: 'Mateo', photo: null, matchPlaceName: null, createdAt: '2027-01-06T10:00:00Z' };
  mockApi('listBlocks', buildPage([block]));
  const { user } = await renderScreen(ClosableMemberList);
  await screen.findByText('Mateo');
  return { toggleList: () => user.press(screen.getByRole('button', { name: 'Toggle' })) };
}

it('refetches an open screen', async () => {
  await renderLoadedList();
  mockApi('listBlocks', buildPage([]));

  await emitServerEvent('visibility:update', {});

  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
});

it('drops the cached data of a closed screen', async () => {
  const { toggleList } = await renderLoadedList();
  await toggleList();
  mockApi('listBlocks', createPendingResponse);

  await emitServerEvent('visibility:update', {});
  await toggleList();

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});
