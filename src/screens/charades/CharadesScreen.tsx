export function CharadesScreen() {
  return null;
}
