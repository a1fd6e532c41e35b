export function WordListEditorScreen() {
  return null;
}
