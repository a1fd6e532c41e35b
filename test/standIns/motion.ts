export function motionStandIn() {
  const listeners = new Set();
  return {
    listeners,
    emit: reading => listeners.forEach(listener => listener(reading)),
    watch(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
