export function QuickEditorScreen() {
  return null;
}
