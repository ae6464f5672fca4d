import { createStaticNavigation, DefaultTheme } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { useTheme } from '@/design/theme';
import { RootStack } from './RootStack';

const Navigation = createStaticNavigation(RootStack);

export function RootNavigator() {
  const { colors, isDark } = useTheme();
  return (
    <Navigation
      theme={{ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background: colors.background } }}
      linking={{ prefixes: [createURL('/')], config: { initialRouteName: 'Tabs' } }}
    />
  );
}
