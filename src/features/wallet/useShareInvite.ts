import { useServices } from '@/platform/services';

export function useShareInvite() {
  const { apiUrl, shareSheet } = useServices();
  return (inviteCode: string) =>
    void shareSheet.shareText(
      `Join me on Samespot: pick a place and meet who's going. My invite code is ${inviteCode}.\n${apiUrl}/link/invite/${inviteCode}`,
    );
}
