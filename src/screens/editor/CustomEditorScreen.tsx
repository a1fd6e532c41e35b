export function CustomEditorScreen() {
  return null;
}
