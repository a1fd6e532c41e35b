export function WordListsScreen() {
  return null;
}
