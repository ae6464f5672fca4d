import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { CrashScreen } from '@/components/CrashScreen';
import { ThemedStatusBar } from '@/components/ThemedStatusBar';
import { AccountGate } from '@/features/account/AccountGate';
import { createLaunchUrlReader } from '@/navigation/launchUrl';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { PlatformServices } from '@/platform/services';
import { AppProviders } from './AppProviders';

export function App({ services }: { services: PlatformServices }) {
  const [readLaunchUrl] = useState(createLaunchUrlReader);
  return (
    <AppProviders services={services}>
      <ThemedStatusBar />
      <ErrorBoundary FallbackComponent={CrashScreen}>
        <AccountGate>
          <RootNavigator readLaunchUrl={readLaunchUrl} />
        </AccountGate>
      </ErrorBoundary>
    </AppProviders>
  );
}
