export function CharadesGameScreen() {
  return null;
}
