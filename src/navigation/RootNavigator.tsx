import { createStaticNavigation, DefaultTheme } from '@react-navigation/native';
import { useTheme } from '@/design/theme';
import { useAccountStatus } from '@/features/account/ownAccountQueries';
import type { LaunchUrlReader } from './launchUrl';
import { RootStack } from './RootStack';
import { useDeepLinks } from './useDeepLinks';

const Navigation = createStaticNavigation(RootStack);

export function RootNavigator({ readLaunchUrl }: { readLaunchUrl: LaunchUrlReader }) {
  const { colors, isDark } = useTheme();
  const isMember = useAccountStatus() === 'member';
  const deepLinkProps = useDeepLinks(isMember, readLaunchUrl);
  return (
    <Navigation
      key={isMember ? 'member' : 'visitor'}
      theme={{ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background: colors.background } }}
      {...deepLinkProps}
    />
  );
}
