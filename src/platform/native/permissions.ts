import type { PermissionResponse } from 'expo';
import type { PermissionStatus } from '../services';

/** `denied` means that only Settings can change it. Android's own status says "denied" while it can still prompt. */
export function getPermissionStatus({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}
