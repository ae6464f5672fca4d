import type { StaticScreenProps } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Linking, type EmitterSubscription } from 'react-native';
import { endSession, startSession } from '@/api/sessionStore';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useOnboardingDraftStore } from '@/features/onboarding/onboardingStores';
import { API_URL, mockApi } from '@test/api';
import { buildOnboardingValues } from '@test/builders/onboarding';
import { buildOwnAccount } from '@test/builders/profile';
import { SESSION_TOKEN, type DeviceOptions } from '@test/device';
import { renderApp } from '@test/renderApp';

jest.mock('@/features/places/PlaceDetailScreen', () => ({ PlaceDetailScreen: MockDetailScreen }));
jest.mock('@/features/events/EventDetailScreen', () => ({ EventDetailScreen: MockDetailScreen }));

/** Keeps its first params, as a screen's state would. */
function MockDetailScreen({ route }: StaticScreenProps<Record<string, string>>) {
  const [title] = useState(Object.values(route.params).join());
  return <ScreenHeader title={title} />;
}

const urlListeners = new Set<(event: { url: string }) => void>();

beforeEach(() => {
  jest.spyOn(Linking, 'addEventListener').mockImplementation((_type, listener) => {
    urlListeners.add(listener);
    return { remove: () => void urlListeners.delete(listener) } as EmitterSubscription;
  });
});

function launchApp(url: string | null, options?: DeviceOptions) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url);
  return renderApp(options);
}

async function launchAtLastOnboardingStep() {
  useOnboardingDraftStore.setState({ stepIndex: 4, values: buildOnboardingValues() });
  const view = await launchApp(null, { profile: null });
  await screen.findByLabelText('Invite code');
  return view;
}

const openLink = (url: string) => act(async () => urlListeners.forEach((listener) => listener({ url })));
const findMapTab = () => screen.findByRole('tab', { name: 'Map', selected: true });

async function signIn() {
  await screen.findByLabelText('Email');
  await act(async () => startSession(SESSION_TOKEN));
}

it.each([
  ['samespot://place/place-1', 'place-1'],
  [`${API_URL}/link/event/event-1`, 'event-1'],
])('opens %s for a member', async (url, expectedId) => {
  await launchApp(url);

  expect(await screen.findByRole('heading', { name: expectedId })).toBeVisible();
});

it("resets the current screen's state for a link to another entity", async () => {
  await launchApp('samespot://place/place-1');
  await screen.findByRole('heading', { name: 'place-1' });

  await openLink('samespot://place/place-2');

  expect(screen.getByRole('heading', { name: 'place-2' })).toBeVisible();
});

it('does not defer a link that members do not share', async () => {
  await launchApp('samespot://wallet', { isSignedOut: true });

  await signIn();

  expect(await findMapTab()).toBeVisible();
});

it('opens the link of a second launch in the same process', async () => {
  const { unmount } = await launchApp(null);
  await findMapTab();
  await unmount();

  await launchApp('samespot://place/place-1');

  expect(await screen.findByRole('heading', { name: 'place-1' })).toBeVisible();
});

it('opens the map for a member who follows an invite link', async () => {
  await launchApp('samespot://invite/K7QM4XRD');

  expect(await findMapTab()).toBeVisible();
});

it('opens the latest link after sign-in', async () => {
  await launchApp('samespot://place/place-1', { isSignedOut: true });
  await screen.findByLabelText('Email');
  await openLink('samespot://event/event-1');

  await signIn();

  expect(await screen.findByRole('heading', { name: 'event-1' })).toBeVisible();
});

it('goes back from a deferred link to the tabs', async () => {
  const { user } = await launchApp('samespot://place/place-1', { isSignedOut: true });
  await signIn();

  await user.press(await screen.findByRole('button', { name: 'Back' }));

  expect(await findMapTab()).toBeVisible();
});

it('keeps a deferred link across a restart', async () => {
  const { unmount } = await launchApp('samespot://place/place-1', { isSignedOut: true });
  await screen.findByLabelText('Email');
  await unmount();
  await launchApp(null, { isSignedOut: true });

  await signIn();

  expect(await screen.findByRole('heading', { name: 'place-1' })).toBeVisible();
});

it('does not reopen a link in the next session', async () => {
  await launchApp('samespot://place/place-1', { isSignedOut: true });
  await signIn();
  await screen.findByRole('heading', { name: 'place-1' });
  await act(async () => endSession());

  await signIn();

  expect(await findMapTab()).toBeVisible();
});

it('discards an invite code once an existing member has signed in', async () => {
  await launchApp(`${API_URL}/link/invite/K7QM4XRD`, { isSignedOut: true });
  await screen.findByText('A friend invited you');
  await signIn();
  await findMapTab();

  await act(async () => endSession());

  await screen.findByLabelText('Email');
  expect(screen.queryByText('A friend invited you')).not.toBeOnTheScreen();
});

it('opens a link after onboarding', async () => {
  const { user } = await launchAtLastOnboardingStep();
  await openLink('samespot://event/event-1');
  mockApi('createProfile', buildOwnAccount());
  mockApi('getOwnAccount', buildOwnAccount());

  await user.press(screen.getByRole('button', { name: 'Start exploring' }));
  await user.press(await screen.findByRole('button', { name: 'Skip' }));

  expect(await screen.findByRole('heading', { name: 'event-1' })).toBeVisible();
});

it('fills in the code of an invite link that is opened during onboarding', async () => {
  await launchAtLastOnboardingStep();

  await openLink(`${API_URL}/link/invite/K7QM4XRD`);

  expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('K7QM4XRD');
});
