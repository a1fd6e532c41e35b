export function LogoPickerScreen() {
  return null;
}
