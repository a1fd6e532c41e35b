export function tvStandIn() {
  let report;
  const tv = {
    size: undefined,
    scene: undefined,
    open: async () => tv.size,
    onChange(listener) {
      report = listener;
      return () => (report = undefined);
    },
    show: async ({ scene }) => void (tv.scene = scene),
    close: () => void (tv.scene = undefined),
    /** Without a size, unplugs it. */
    plug(size) {
      tv.size = size;
      report?.(size);
    },
  };
  return tv;
}
