/** Stands in for the expo-sensors package. */

function sensor() {
  const listeners = new Set();
  return {
    setUpdateInterval() {},
    addListener(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    send: (measurement) => listeners.forEach((listener) => listener(measurement)),
  };
}

export const Accelerometer = sensor();
export const DeviceMotion = sensor();
