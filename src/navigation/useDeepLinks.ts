import { getStateFromPath, type InitialState } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { useInviteLinkStore } from '@/features/onboarding/onboardingStores';
import { createPersistedStore } from '@/platform/persistedStore';
import { useServices } from '@/platform/services';
import type { LaunchUrlReader } from './launchUrl';

const INVITE_PATH_PATTERN = /^\/?invite\/(\w+)/;
/** Only links that members share wait for a sign-in. Any other link belongs to one member, such as a chat's. */
const SHARED_PATH_PATTERN = /^\/?(place|event)\/[\w-]+\/?(\?|$)/;

/** Where a link leads that was opened before sign-in or during onboarding. */
const useDeferredLinkStore = createPersistedStore<{ state?: InitialState }>({
  storageKey: 'deferredLink',
  scope: 'device',
  initialState: {},
});

const deferLink: typeof getStateFromPath = (path, config) => {
  const inviteCode = INVITE_PATH_PATTERN.exec(path)?.[1];
  if (inviteCode) useInviteLinkStore.setState({ inviteCode });
  if (SHARED_PATH_PATTERN.test(path)) useDeferredLinkStore.setState({ state: getStateFromPath(path, config) });
  return undefined;
};

/** An existing member has no use for an invite code, and the next account on this phone must not inherit it. */
function clearDeferredLinks(): void {
  useDeferredLinkStore.setState({}, true);
  useInviteLinkStore.setState({ inviteCode: null });
}

/** The navigation container's props for links. The container must remount when `isMember` changes. */
export function useDeepLinks(isMember: boolean, readLaunchUrl: LaunchUrlReader) {
  const { apiUrl } = useServices();
  const linking = {
    prefixes: [createURL('/'), `${apiUrl}/link/`],
    config: { initialRouteName: 'Tabs' },
    getInitialURL: readLaunchUrl,
  };
  if (!isMember) return { linking: { ...linking, getStateFromPath: deferLink } };

  return {
    linking,
    initialState: useDeferredLinkStore.getState().state,
    onReady: clearDeferredLinks,
  };
}
