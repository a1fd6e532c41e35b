export function TvHost() {
  return null;
}
