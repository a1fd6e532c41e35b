export function TemplatePickerScreen() {
  return null;
}
