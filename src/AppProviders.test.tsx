import { useQuery } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { endSession, startSession } from '@/api/sessionStore';
import { Text } from '@/components/Text';
import { darkColors } from '@/design/colors';
import { useOwnProfile } from '@/features/account/ownAccountQueries';
import { useAppearanceStore } from '@/features/settings/appearanceStore';
import { createPersistedStore } from '@/platform/persistedStore';
import { mockApi } from '@test/api';
import { setAppState } from '@test/appState';
import { buildOwnAccount, buildOwnProfile } from '@test/builders/profile';
import { advanceTime } from '@test/device';
import { createMemoryStorage } from '@test/fakes/services';
import { renderScreen } from '@test/renderScreen';

const CACHE_WRITE_DELAY_MS = 2000;

const useDraftStore = createPersistedStore({ storageKey: 'draft', scope: 'member', initialState: { text: '' } });

function StaticScreen() {
  return <Text>Hello</Text>;
}

function NameScreen() {
  return <Text>{useOwnProfile().firstName}</Text>;
}

function QueryScreen({ route }: { route: { params: { isPersisted: boolean } } }) {
  const { data = 'absent' } = useQuery({ queryKey: ['getHealth'], queryFn: () => 'present', meta: route.params });
  return <Text>{data}</Text>;
}

async function signOut() {
  const { services } = await renderScreen(StaticScreen);
  await advanceTime(CACHE_WRITE_DELAY_MS);
  await act(async () => endSession());
  await advanceTime(CACHE_WRITE_DELAY_MS);
  return services;
}

it('applies the chosen appearance', async () => {
  useAppearanceStore.setState({ mode: 'dark' });
  await renderScreen(StaticScreen);
  expect(screen.getByText('Hello')).toHaveStyle({ color: darkColors.text });
});

it('stores the token of a new session', async () => {
  const { services } = await renderScreen(StaticScreen, { isSignedOut: true });
  await act(async () => startSession('new-token'));
  expect(services.tokenStorage.writeToken).toHaveBeenLastCalledWith('new-token');
});

it.each(['queryCache', 'appearance'])('starts when the stored %s is corrupt', async (key) => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const logWarning = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const keyValueStorage = createMemoryStorage();
  await keyValueStorage.setItem(key, '{');
  await renderScreen(NameScreen, { services: { keyValueStorage } });
  logError.mockRestore();
  logWarning.mockRestore();
  expect(screen.getByText('Maya')).toBeOnTheScreen();
});

it.each([
  { isPersisted: true, expected: 'present' },
  { isPersisted: false, expected: 'absent' },
])(
  'has a query $expected after an offline restart when isPersisted is $isPersisted',
  async ({ expected, ...params }) => {
    const { unmount } = await renderScreen(QueryScreen, { params });
    await advanceTime(CACHE_WRITE_DELAY_MS);
    await unmount();
    await renderScreen(QueryScreen, { params, isOffline: true });
    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);

it('refetches stale data when the app returns to the foreground', async () => {
  await renderScreen(NameScreen);
  await setAppState('background');
  await advanceTime(60_000);
  mockApi('getOwnAccount', buildOwnAccount({ profile: buildOwnProfile({ firstName: 'Mia' }) }));
  await setAppState('active');
  expect(await screen.findByText('Mia')).toBeOnTheScreen();
});

describe('signing out', () => {
  it('deletes the token', async () => {
    expect((await signOut()).tokenStorage.writeToken).toHaveBeenLastCalledWith(null);
  });

  it('clears the reminders', async () => {
    expect((await signOut()).reminders.clearReminders).toHaveBeenCalledTimes(1);
  });

  it('deletes picked photos and downloads', async () => {
    expect((await signOut()).deleteLocalFiles).toHaveBeenCalledTimes(1);
  });

  it('removes the account from the stored cache', async () => {
    const { keyValueStorage } = await signOut();
    expect(await keyValueStorage.getItem('queryCache')).not.toContain('maya@example.com');
  });

  it('resets member stores', async () => {
    useDraftStore.setState({ text: 'Hi' });
    await signOut();
    expect(useDraftStore.getState().text).toBe('');
  });

  it('keeps device stores', async () => {
    useAppearanceStore.setState({ mode: 'dark' });
    await signOut();
    expect(useAppearanceStore.getState().mode).toBe('dark');
  });
});
