export function createFakeLifecycle() {
  const listeners = new Set();
  let status = 'active';
  return {
    getStatus: () => status,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setStatus(newStatus) {
      status = newStatus;
      listeners.forEach((listener) => listener(status));
    },
  };
}
