import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useIsOnline } from '@/api/useIsOnline';
import { useTheme } from '@/design/theme';

/** A pull-to-refresh control that spins for the member's own pull, and not for background refetches. */
export function useRefreshControl(refetch: (() => Promise<unknown>) | undefined) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!refetch) return undefined;

  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      tintColor={colors.brand}
      colors={[colors.brand]}
      progressBackgroundColor={colors.surface}
      onRefresh={() => {
        setIsRefreshing(true);
        void refetch().finally(() => setIsRefreshing(false));
      }}
    />
  );
}
