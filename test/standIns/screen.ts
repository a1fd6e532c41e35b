export function screenStandIn() {
  const keyListeners = new Set();
  const screen = {
    awakeHolds: 0,
    refusesToStayAwake: false,
    isBright: false,
    isHandheld: () => true,
    keepAwake(report) {
      const holds = screen.refusesToStayAwake ? 0 : 1;
      screen.awakeHolds += holds;
      report(holds > 0);
      return () => void (screen.awakeHolds -= holds);
    },
    brighten() {
      screen.isBright = true;
      return () => void (screen.isBright = false);
    },
    onKey(listener) {
      keyListeners.add(listener);
      return () => void keyListeners.delete(listener);
    },
    pressKey: key => [...keyListeners].forEach(listener => listener(key)),
  };
  return screen;
}
