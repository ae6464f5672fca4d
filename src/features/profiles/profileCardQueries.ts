import { useQuery } from '@tanstack/react-query';
import { getData } from '@/api/client';
import { getProfileCard } from '@/api/generated';

export function useProfileCard(profileId: string) {
  return useQuery({
    queryKey: ['getProfileCard', profileId],
    queryFn: () => getData(getProfileCard({ path: { id: profileId } })),
  });
}
