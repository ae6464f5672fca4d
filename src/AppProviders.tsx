import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { createQueryClient } from '@/api/queryClient';
import { useTokenRevocation } from '@/api/useTokenRevocation';
import { ConfirmationHost } from '@/components/ConfirmationHost';
import { showErrorToast, ToastHost } from '@/components/ToastHost';
import { ThemeProvider } from '@/design/theme';
import { FONT_ASSETS } from '@/design/typography';
import { useAppearanceStore } from '@/features/settings/appearanceStore';
import { ServicesContext, type PlatformServices } from '@/platform/services';
import { startRuntime } from './startRuntime';

/** Renders `children` once the fonts and the stored state have loaded. The splash screen shows until then. */
export function AppProviders({ services, children }: PropsWithChildren<{ services: PlatformServices }>) {
  const [queryClient] = useState(() => createQueryClient(showErrorToast));
  const [isRestored, setIsRestored] = useState(false);
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  const { mode } = useAppearanceStore();
  useTokenRevocation();

  useEffect(() => {
    const runtime = startRuntime(services, queryClient);
    void runtime.ready.then(() => setIsRestored(true));
    return runtime.stop;
  }, [services, queryClient]);

  if (!isRestored || !(areFontsLoaded || fontError)) return null;

  return (
    <GestureHandlerRootView onLayout={() => SplashScreen.hide()}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <QueryClientProvider client={queryClient}>
              <ThemeProvider mode={mode}>
                {children}
                <ConfirmationHost />
                <ToastHost />
              </ThemeProvider>
            </QueryClientProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
