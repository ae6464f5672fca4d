export function LikeSync() {
  return null;
}
