import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { AppState } from 'react-native';
import { configureClient } from '@/api/client';
import { useSessionStore } from '@/api/sessionStore';
import { hydrateStores, resetMemberStores } from '@/platform/persistedStore';
import { persistQueries } from '@/platform/queryPersistence';
import type { PlatformServices, Unsubscribe } from '@/platform/services';

async function clearMemberData(
  { reminders, deleteLocalFiles }: PlatformServices,
  queryClient: QueryClient,
): Promise<void> {
  queryClient.clear();
  resetMemberStores();
  deleteLocalFiles();
  await Promise.all([reminders.clearReminders(), Image.clearDiskCache()]);
}

/** Stores each change of the session, and clears the member's data when it ends. */
function persistSession(services: PlatformServices, queryClient: QueryClient): Unsubscribe {
  return useSessionStore.subscribe(({ token, tokensToRevoke }, previous) => {
    if (tokensToRevoke !== previous.tokensToRevoke) void services.tokenStorage.writeTokensToRevoke(tokensToRevoke);
    if (token === previous.token) return;
    void services.tokenStorage.writeToken(token);
    if (token === null) void clearMemberData(services, queryClient);
  });
}

/** Connects the API client, the stores and the query cache to the device. `ready` resolves once they are restored. */
export function startRuntime(services: PlatformServices, queryClient: QueryClient) {
  configureClient(services.apiUrl);
  onlineManager.setEventListener(services.network.subscribe);
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
  });
  const [stopPersistingQueries, queriesRestored] = persistQueries(services.keyValueStorage, queryClient);
  const stopPersistingSession = persistSession(services, queryClient);

  async function restoreState() {
    // An unreadable cache is discarded by the persister and must not stop the app.
    await Promise.allSettled([hydrateStores(services.keyValueStorage), queriesRestored]);
    const { readToken, readTokensToRevoke } = services.tokenStorage;
    const [token, tokensToRevoke] = await Promise.all([readToken(), readTokensToRevoke()]);
    useSessionStore.setState({ token, tokensToRevoke });
    // A token can vanish without a sign-out, such as after restoring a backup.
    if (token === null) void clearMemberData(services, queryClient);
  }

  return {
    ready: restoreState(),
    stop: () => {
      appStateSubscription.remove();
      stopPersistingQueries();
      stopPersistingSession();
    },
  };
}
