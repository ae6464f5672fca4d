import { ErrorBoundary } from 'react-error-boundary';
import { CrashScreen } from '@/components/CrashScreen';
import { ThemedStatusBar } from '@/components/ThemedStatusBar';
import { AccountGate } from '@/features/account/AccountGate';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { PlatformServices } from '@/platform/services';
import { AppProviders } from './AppProviders';

export function App({ services }: { services: PlatformServices }) {
  return (
    <AppProviders services={services}>
      <ThemedStatusBar />
      <ErrorBoundary FallbackComponent={CrashScreen}>
        <AccountGate>
          <RootNavigator />
        </AccountGate>
      </ErrorBoundary>
    </AppProviders>
  );
}
