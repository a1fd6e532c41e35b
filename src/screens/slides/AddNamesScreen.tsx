export function AddNamesScreen() {
  return null;
}
