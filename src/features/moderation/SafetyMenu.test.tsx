import { screen, waitFor } from '@testing-library/react-native';
import type { EventSummary } from '@/api/generated';
import { Button } from '@/components/Button';
import { useDisclosure } from '@/components/useDisclosure';
import { createErrorResponse, createPendingResponse, mockApi } from '@test/api';
import { buildEvent } from '@test/builders/event';
import { buildPage } from '@test/builders/page';
import { buildProfileSummary } from '@test/builders/profile';
import { renderScreen } from '@test/renderScreen';
import { SafetyMenu } from './SafetyMenu';

const person = buildProfileSummary({ id: 'mateo', firstName: 'Mateo' });
const guestEvent = buildEvent({ id: 'event-1', role: 'joined' });

function MenuOwner({ matchId }: { matchId?: string }) {
  const menu = useDisclosure();
  return (
    <>
      <Button label="More" onPress={menu.open} />
      <SafetyMenu isOpen={menu.isOpen} onClose={menu.close} person={person} matchId={matchId} />
    </>
  );
}

async function openMenu({ matchId, sharedEvents = [] }: { matchId?: string; sharedEvents?: EventSummary[] } = {}) {
  mockApi('listSharedEvents', buildPage(sharedEvents));
  const blockRequests = mockApi('createBlock');
  const view = await renderScreen(() => <MenuOwner matchId={matchId} />);
  async function pressButtons(...names: (string | RegExp)[]) {
    for (const name of names) await view.user.press(await screen.findByRole('button', { name, disabled: false }));
  }
  await pressButtons('More');
  return { ...view, blockRequests, pressButtons };
}

it('opens the report form for the person', async () => {
  const { pressButtons, onNavigate } = await openMenu();

  await pressButtons(/^Report/);

  const params = { targetType: 'profile', targetId: 'mateo', person: { id: 'mateo', firstName: 'Mateo' } };
  expect(onNavigate).toHaveBeenCalledWith('Report', params);
});

it('offers no Unmatch without a match', async () => {
  await openMenu();

  expect(screen.queryByText('Unmatch')).not.toBeOnTheScreen();
});

it('unmatches after a confirmation and returns to the tabs', async () => {
  const requests = mockApi('unmatchPartner');
  const { pressButtons, onNavigate } = await openMenu({ matchId: 'match-1' });

  await pressButtons(/^Unmatch/, 'Unmatch');

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('Tabs'));
  expect(requests).toMatchObject([{ path: { id: 'match-1' } }]);
});

it('blocks after a confirmation and leaves the screen', async () => {
  const { pressButtons, blockRequests, hasGoneBack } = await openMenu();

  await pressButtons(/^Block/, 'Block');

  await waitFor(() => expect(hasGoneBack()).toBe(true));
  expect(blockRequests).toMatchObject([{ body: { targetType: 'profile', targetId: 'mateo' } }]);
});

it('does not block when the dialog is cancelled', async () => {
  const { pressButtons, blockRequests } = await openMenu();

  await pressButtons(/^Block/, 'Cancel');

  expect(blockRequests).toEqual([]);
});

it('shows a failed block in the dialog', async () => {
  const { pressButtons } = await openMenu();
  mockApi('createBlock', createErrorResponse('network_error'));

  await pressButtons(/^Block/, 'Block');

  expect(await screen.findByRole('alert', { name: /can't reach Samespot/ })).toBeOnTheScreen();
});

it('still blocks when the shared events fail to load', async () => {
  const { pressButtons } = await openMenu();
  mockApi('listSharedEvents', createErrorResponse('internal_error'));

  await pressButtons(/^Block/, 'Block');

  expect(await screen.findByText('You blocked Mateo')).toBeOnTheScreen();
});

it.each([
  { label: 'Block and leave', leaveEventIds: ['event-1'] },
  { label: 'Block and still go', leaveEventIds: [] },
])('sends leaveEventIds $leaveEventIds for "$label"', async ({ label, leaveEventIds }) => {
  const sharedEvents = [guestEvent, buildEvent({ id: 'event-2', role: 'host' })];
  const { pressButtons, blockRequests } = await openMenu({ sharedEvents });

  await pressButtons(/^Block/, label);

  await screen.findByText('You blocked Mateo');
  expect(blockRequests).toMatchObject([{ body: { leaveEventIds } }]);
});

it.each([
  { event: guestEvent, outcome: 'They can still come' },
  { event: buildEvent({ role: 'host' }), outcome: "They'll be removed" },
  { event: buildEvent({ role: 'joined', host: person }), outcome: "You'll be removed" },
])('names a shared event with the outcome "$outcome"', async ({ event, outcome }) => {
  const { pressButtons } = await openMenu({ sharedEvents: [event] });

  await pressButtons(/^Block/);

  expect(await screen.findByText(event.title)).toBeOnTheScreen();
  expect(screen.getByText(outcome)).toBeOnTheScreen();
});

it.each(['Block and leave', 'Block and still go'])('marks only "%s" as busy after it is pressed', async (label) => {
  const { pressButtons } = await openMenu({ sharedEvents: [guestEvent] });
  mockApi('createBlock', createPendingResponse);

  await pressButtons(/^Block/, label);

  expect(await screen.findByRole('button', { busy: true })).toHaveAccessibleName(label);
});
