import { useQuery } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import { ActivityIndicator } from 'react-native';
import { rulesQuery } from '@/api/rulesQuery';
import { useIsSignedIn } from '@/api/sessionStore';
import { Column } from '@/components/layout';
import { Logo } from '@/components/Logo';
import { QueryPlaceholder } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { useTheme } from '@/design/theme';
import { spacing } from '@/design/tokens';
import { ownAccountQuery } from './ownAccountQueries';

const LOGO_SIZE = 88;

/** Keeps the logo where the splash screen has it, with the spinner below. */
function StartupProgress() {
  const { colors } = useTheme();
  return (
    <Column isFlexible align="center">
      <Column isFlexible />
      <Logo size={LOGO_SIZE} />
      <Column isFlexible>
        <ActivityIndicator aria-hidden color={colors.brandText} style={{ marginTop: spacing.xxl }} />
      </Column>
    </Column>
  );
}

function SignedInGate({ children }: PropsWithChildren) {
  const queries = [useQuery({ ...ownAccountQuery, refetchOnMount: 'always' }), useQuery(rulesQuery)];
  const unloadedQueries = queries.filter(({ data }) => data === undefined);
  const [unloadedQuery] = unloadedQueries;
  if (!unloadedQuery) return children;

  return (
    <Screen>
      <QueryPlaceholder
        query={{ ...unloadedQuery, refetch: () => Promise.all(unloadedQueries.map((query) => query.refetch())) }}
        skeleton={<StartupProgress />}
      />
    </Screen>
  );
}

/** Holds signed-in screens back until the account and the rules are known. Remounts them when the member changes. */
export function AccountGate({ children }: PropsWithChildren) {
  return useIsSignedIn() ? <SignedInGate>{children}</SignedInGate> : children;
}
