export function PictureHost() {
  return null;
}
