export function TvRemoteScreen() {
  return null;
}
