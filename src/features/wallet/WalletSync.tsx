export function WalletSync() {
  return null;
}
