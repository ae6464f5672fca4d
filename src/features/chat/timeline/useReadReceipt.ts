import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import type { Message, ThreadDetail } from '@/api/generated';
import { useIsSocketConnected } from '@/api/socket';
import { useOwnProfile } from '@/features/account/ownAccountQueries';
import { useMarkThreadRead } from '../threadQueries';

const subscribeToAppState = (onChange: () => void) => focusManager.subscribe(onChange);

/** Marks `history` as read while its end is in view, on the top screen of an app that is in the foreground. */
export function useReadReceipt(thread: ThreadDetail, history: Message[], isAtEnd: boolean): void {
  const viewerId = useOwnProfile().id;
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(subscribeToAppState, () => focusManager.isFocused());
  const isConnected = useIsSocketConnected();
  const { mutate: markRead } = useMarkThreadRead(thread.id);

  const sequence = history.find(({ sender }) => sender?.id !== viewerId)?.sequence ?? 0;
  const shouldMarkRead = isAtEnd && isScreenFocused && isAppActive && isConnected && sequence > thread.lastReadSequence;

  useEffect(() => {
    if (shouldMarkRead) markRead(sequence);
  }, [shouldMarkRead, sequence, markRead]);
}
