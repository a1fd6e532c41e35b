export function pictureStandIn() {
  const drawn = [];
  return {
    drawn,
    /** The "PNG" is the scene's label, so that a test can tell pictures apart. */
    async draw(scene) {
      drawn.push(scene);
      return new Uint8Array(Buffer.from(scene.label));
    },
  };
}
