export function DeckEditorScreen() {
  return null;
}
