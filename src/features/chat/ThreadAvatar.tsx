import type { ThreadSummary } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { CategoryTile } from '@/components/IconTile';

export function ThreadAvatar({ thread: { event, partner }, size }: { thread: ThreadSummary; size: number }) {
  if (event && !event.cover) return <CategoryTile category={event.category} size={size} />;
  return <Avatar photo={event?.cover ?? partner?.photo ?? null} size={size} />;
}
