export function audioStandIn() {
  const played = [];
  return {
    played,
    load: async effect => ({
      play: async volume => void played.push({ effect, volume }),
      release() {},
    }),
  };
}
