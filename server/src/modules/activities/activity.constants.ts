import type { ActivityCode } from './activity.schemas.ts';

interface ActivityDefinition {
  title: string;
  reward: number;
  targetCount: number;
  isWeekly?: true;
}

export const ACTIVITY_DEFINITIONS: Record<ActivityCode, ActivityDefinition> = {
  add_three_photos: { title: 'Add three photos', reward: 5, targetCount: 3 },
  write_bio: { title: 'Say a little about yourself', reward: 5, targetCount: 1 },
  create_first_plan: { title: 'Make your first plan', reward: 5, targetCount: 1 },
  create_weekly_plan: { title: 'Make a plan this week', reward: 10, targetCount: 1, isWeekly: true },
  get_first_match: { title: 'Get your first match', reward: 5, targetCount: 1 },
  attend_first_event: { title: 'Go to an event', reward: 10, targetCount: 1 },
  host_first_event: { title: 'Host an event that people come to', reward: 15, targetCount: 1 },
  check_in_three_places: { title: 'Meet at 3 different places', reward: 15, targetCount: 3 },
};
