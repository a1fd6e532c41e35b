export function LogosScreen() {
  return null;
}
