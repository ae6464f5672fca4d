import { PermissionStatus, type PermissionResponse } from 'expo';

/** The answer of an Expo module's permission functions. */
export function buildPermission({ granted = true, canAskAgain = true } = {}): PermissionResponse {
  return {
    granted,
    canAskAgain,
    status: granted ? PermissionStatus.GRANTED : PermissionStatus.DENIED,
    expires: 'never',
  };
}
