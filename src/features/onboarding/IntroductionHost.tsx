export function IntroductionHost() {
  return null;
}
