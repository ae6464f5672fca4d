import { StatusBar } from 'expo-status-bar';
import { useTheme } from '@/design/theme';

export function ThemedStatusBar() {
  return <StatusBar style={useTheme().isDark ? 'light' : 'dark'} />;
}
