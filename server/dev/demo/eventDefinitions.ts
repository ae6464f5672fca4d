import type { MemberKey } from './memberDefinitions.ts';
import type { MessageDefinition } from './messages.ts';
import type { PlaceKey } from './places.ts';

export interface EventDefinition {
  title: string;
  description: string;
  host: MemberKey;
  place: PlaceKey;
  start: [dayOffset: number, localTime: string];
  capacity: number;
  attendees: MemberKey[];
  messages?: MessageDefinition[];
}

/** Named after what each event is to Sofia. */
export const EVENT_DEFINITIONS = {
  past: {
    title: 'Newcomers’ coffee hour',
    description: 'For anyone who still needs a map to get home.',
    host: 'clara',
    place: 'cafeEngel',
    start: [-6, '15:00'],
    capacity: 8,
    attendees: ['sofia', 'lucia', 'hana'],
  },
  cancelled: {
    title: 'Doubles for beginners',
    description: 'Rackets provided. Talent optional.',
    host: 'arjun',
    place: 'tennisCourts',
    start: [2, '17:00'],
    capacity: 4,
    attendees: ['sofia', 'kofi'],
  },
  joined: {
    title: 'Easy 5k around the bay',
    description:
      'Two relaxed laps at a pace where we can still talk, then coffee for anyone who has time. Nobody gets left behind.',
    host: 'mateo',
    place: 'runningRoute',
    start: [1, '09:00'],
    capacity: 8,
    attendees: ['sofia', 'aino', 'daniel', 'nia'],
    messages: [
      ['mateo', 'Welcome, everyone! We meet by the footbridge.'],
      ['nia', 'How easy is easy?'],
      ['sofia', "Very, if I'm setting the pace."],
      ['mateo', "I'll bring spare gloves"],
    ],
  },
  hosted: {
    title: 'Sketching and cinnamon buns',
    description: 'Bring a pencil and draw whatever is in front of you. No skill needed, and I have spare paper.',
    host: 'sofia',
    place: 'library',
    start: [3, '11:00'],
    capacity: 6,
    attendees: ['yuki', 'lumi', 'emma'],
    messages: [
      ['yuki', 'Is watercolour allowed in a library?'],
      ['sofia', "Let's stick to pencils. Third floor, by the trees!"],
    ],
  },
  invited: {
    title: 'Jazz night, then a drink',
    description: 'A piano trio in the small hall. Get your own ticket and we will find seats together.',
    host: 'noor',
    place: 'musiikkitalo',
    start: [2, '19:00'],
    capacity: 6,
    attendees: ['kenji', 'kofi'],
  },
  open: {
    title: 'Board games for strangers',
    description: 'Short games with simple rules, so that we spend the evening playing and not reading.',
    host: 'elias',
    place: 'cafeArtisan',
    start: [1, '18:00'],
    capacity: 10,
    attendees: ['robin', 'anton', 'hana', 'sasha'],
  },
  waitlisted: {
    title: 'A table for four',
    description: 'Dinner with three people you have never met. Phones stay in pockets.',
    host: 'leila',
    place: 'lasipalatsi',
    start: [7, '19:00'],
    capacity: 4,
    attendees: ['henrik', 'maya', 'samir'],
  },
  full: {
    title: 'Cold dip and hot chocolate',
    description: 'In, out and straight to the flask. First-timers welcome.',
    host: 'freya',
    place: 'beach',
    start: [4, '10:00'],
    capacity: 3,
    attendees: ['helmi', 'mikko'],
  },
} satisfies Record<string, EventDefinition>;
