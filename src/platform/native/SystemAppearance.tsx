import { NavigationBar } from 'expo-navigation-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { darkColors, lightColors } from '@/design/colors';
import type { AppearanceMode } from '@/design/theme';

/** Applies the chosen appearance to what the system draws: pickers, the window and Android's navigation bar. */
export function SystemAppearance({ mode }: { mode: AppearanceMode }) {
  const { background } = useColorScheme() === 'dark' ? darkColors : lightColors;

  useEffect(() => Appearance.setColorScheme(mode === 'system' ? 'unspecified' : mode), [mode]);
  useEffect(() => void setBackgroundColorAsync(background), [background]);

  return <NavigationBar style="auto" />;
}
