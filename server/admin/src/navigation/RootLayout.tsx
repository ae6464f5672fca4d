import { AppShell, Box, Burger, Center, Group, Loader } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useQuery } from '@tanstack/react-query';
import { Activity } from 'react';
import { Outlet, ScrollRestoration } from 'react-router';
import type { StaffAccount } from '../api/generated';
import { sessionQuery, type Session } from '../api/sessionQuery.ts';
import { Logo } from '../components/Logo.tsx';
import { QueryView } from '../components/QueryView.tsx';
import { SignInPage } from '../features/auth/SignInPage.tsx';
import { AccountMenu } from './AccountMenu.tsx';
import { ModeratorLinks, PartnerLinks } from './NavigationLinks.tsx';

function SignedInLayout({ staff }: { staff: StaffAccount }) {
  const [isMenuOpen, menu] = useDisclosure();
  return (
    <AppShell
      header={{ height: 68 }}
      navbar={{ width: 248, breakpoint: 'sm', collapsed: { mobile: !isMenuOpen } }}
      padding={{ base: 'md', md: 'xl' }}
    >
      <AppShell.Header>
        <Group h="100%" px="md" gap="sm" wrap="nowrap">
          <Burger aria-label="Menu" size="sm" hiddenFrom="sm" opened={isMenuOpen} onClick={menu.toggle} />
          <Logo />
          <AccountMenu staff={staff} />
        </Group>
      </AppShell.Header>
      <AppShell.Navbar p="sm" style={{ gap: 4, overflowY: 'auto' }} onClick={menu.close}>
        {staff.role === 'moderator' ? <ModeratorLinks /> : <PartnerLinks places={staff.places} />}
      </AppShell.Navbar>
      <AppShell.Main>
        <Box maw={1080} mx="auto">
          <Outlet context={staff} />
        </Box>
      </AppShell.Main>
      <ScrollRestoration />
    </AppShell>
  );
}

/** The pages of an ended session are hidden, not unmounted, so their input is back when the same person signs in. */
function SessionLayout({ staff, hasEnded }: Session) {
  return (
    <>
      <Activity key={staff.id} mode={hasEnded ? 'hidden' : 'visible'}>
        <SignedInLayout staff={staff} />
      </Activity>
      {hasEnded && <SignInPage previousEmail={staff.email} />}
    </>
  );
}

/** The sign-in form keeps the address, so a link opens its page after signing in. */
export function RootLayout() {
  const query = useQuery(sessionQuery);
  const loader = (
    <Center h="100dvh" role="status" aria-label="Loading">
      <Loader />
    </Center>
  );
  return (
    <QueryView query={query} skeleton={loader}>
      {(session) => (session ? <SessionLayout {...session} /> : <SignInPage />)}
    </QueryView>
  );
}
