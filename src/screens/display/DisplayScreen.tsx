export function DisplayScreen() {
  return null;
}
