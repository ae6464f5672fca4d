import { useSocketInvalidation } from '@/api/useSocketInvalidation';
import { WALLET_OPERATIONS } from './walletQueries';

export function WalletSync() {
  useSocketInvalidation('wallet:update', WALLET_OPERATIONS);
  return null;
}
