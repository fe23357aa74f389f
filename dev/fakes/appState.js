export function createFakeAppState() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setForeground: (isForeground) => listeners.forEach((listener) => listener({ isForeground })),
  };
}
