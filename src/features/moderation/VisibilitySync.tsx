export function VisibilitySync() {
  return null;
}
