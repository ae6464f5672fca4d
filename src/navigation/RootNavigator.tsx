import { createStaticNavigation, DefaultTheme } from '@react-navigation/native';
import { useTheme } from '@/design/theme';
import { useAccountStatus } from '@/features/account/ownAccountQueries';
import { RootStack } from './RootStack';
import { useDeepLinks } from './useDeepLinks';

const Navigation = createStaticNavigation(RootStack);

export function RootNavigator() {
  const { colors, isDark } = useTheme();
  const isMember = useAccountStatus() === 'member';
  const deepLinkProps = useDeepLinks(isMember);
  return (
    <Navigation
      key={isMember ? 'member' : 'visitor'}
      theme={{ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background: colors.background } }}
      {...deepLinkProps}
    />
  );
}
