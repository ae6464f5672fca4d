export function MeetupSync() {
  return null;
}
