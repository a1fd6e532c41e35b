export function BannerPlayScreen() {
  return null;
}
