export function EventSync() {
  return null;
}
