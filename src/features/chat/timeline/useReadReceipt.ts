import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import type { Message, ThreadDetail } from '@/api/generated';
import { useIsSocketConnected } from '@/api/socket';
import { useIsAppActive } from '@/api/useIsAppActive';
import { useOwnProfile } from '@/features/account/ownAccountQueries';
import { useMarkThreadRead } from '../threadQueries';

/** Marks `history` as read while its end is in view, on the top screen of an app that is in the foreground. */
export function useReadReceipt(thread: ThreadDetail, history: Message[], isAtEnd: boolean): void {
  const viewerId = useOwnProfile().id;
  const isScreenFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isConnected = useIsSocketConnected();
  const { mutate: markRead } = useMarkThreadRead(thread.id);

  const sequence = history.find(({ sender }) => sender?.id !== viewerId)?.sequence ?? 0;
  const shouldMarkRead = isAtEnd && isScreenFocused && isAppActive && isConnected && sequence > thread.lastReadSequence;

  useEffect(() => {
    if (shouldMarkRead) markRead(sequence);
  }, [shouldMarkRead, sequence, markRead]);
}
