/** A device state that the app subscribes to and a test changes. */
export function createObservable(initialValue) {
  const listeners = new Set();
  let value = initialValue;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(value);
      return () => {
        listeners.delete(listener);
      };
    },
    setValue(nextValue) {
      value = nextValue;
      listeners.forEach((listener) => listener(value));
    },
  };
}
