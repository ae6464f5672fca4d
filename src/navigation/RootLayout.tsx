import type { PropsWithChildren } from 'react';
import { useSocketConnection } from '@/api/useSocketConnection';
import { SheetProvider } from '@/components/SheetProvider';
import { useAccountStatus } from '@/features/account/ownAccountQueries';
import { ChatSync } from '@/features/chat/ChatSync';
import { EventSync } from '@/features/events/EventSync';
import { LikeSync } from '@/features/likes/LikeSync';
import { MeetupSync } from '@/features/meetups/MeetupSync';
import { VisibilitySync } from '@/features/moderation/VisibilitySync';
import { NotificationHost } from '@/features/notifications/NotificationHost';
import { IntroductionHost } from '@/features/onboarding/IntroductionHost';
import { WalletSync } from '@/features/wallet/WalletSync';
import { useServices } from '@/platform/services';

/** What runs for a member on every screen: the socket, each feature's listeners, and overlays. */
function MemberServices() {
  useSocketConnection(useServices().apiUrl);
  return (
    <>
      <ChatSync />
      <EventSync />
      <LikeSync />
      <MeetupSync />
      <VisibilitySync />
      <WalletSync />
      <IntroductionHost />
      <NotificationHost />
    </>
  );
}

/** Wraps the root stack from inside the navigation container, so that sheets and overlays can navigate. */
export function RootLayout({ children }: PropsWithChildren) {
  const isMember = useAccountStatus() === 'member';
  return (
    <SheetProvider>
      {children}
      {isMember && <MemberServices />}
    </SheetProvider>
  );
}
