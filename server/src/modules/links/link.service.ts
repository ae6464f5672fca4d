import { idSchema } from '../../lib/schemas.ts';
import { findPublishedPlace } from '../places/place.service.ts';
import { isWellFormedInviteCode, normalizeInviteCode } from '../profiles/inviteCode.ts';

interface LandingContent {
  overline: string;
  title: string;
  description: string;
  /** The deep link without its scheme. */
  appPath: string;
  address?: string;
  inviteCode?: string;
}

export const HOME_CONTENT: LandingContent = {
  overline: 'For iPhone and Android',
  title: "Pick a place. Meet\u00a0who's going.",
  description: 'Find friends or dates at the cafés, parks and events you already want to go to.',
  appPath: '',
};

/** The code is not looked up, so the page does not tell whether it belongs to a member. */
function buildInviteContent(typedCode: string): LandingContent | undefined {
  const inviteCode = normalizeInviteCode(typedCode);
  if (!isWellFormedInviteCode(inviteCode)) return undefined;
  return { ...HOME_CONTENT, overline: "You're invited", appPath: `invite/${inviteCode}`, inviteCode };
}

async function findPlaceContent(placeId: string): Promise<LandingContent | undefined> {
  const place = await findPublishedPlace(placeId);
  if (!place) return undefined;
  return {
    overline: 'A place to meet',
    title: place.name,
    address: place.address,
    description: "Open Samespot to see who's going, and say when you are.",
    appPath: `place/${place.id}`,
  };
}

/** The event is not looked up: its title, place and time tell where members will be, and only the app checks who asks. */
function buildEventContent(eventId: string): LandingContent {
  return {
    overline: 'Shared with you',
    title: 'Join an event on Samespot',
    description: 'To keep everyone safe, the place, time and guests are shown only in the app.',
    appPath: `event/${eventId}`,
  };
}

/** `segments` is the path after `/link`. */
export async function findLandingContent(segments: string[]): Promise<LandingContent | undefined> {
  const [kind, value = ''] = segments;
  if (kind === 'invite') return buildInviteContent(value);
  const { data: id } = idSchema.safeParse(value);
  if (id && kind === 'place') return findPlaceContent(id);
  return id && kind === 'event' ? buildEventContent(id) : undefined;
}
