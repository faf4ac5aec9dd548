const listeners = new Set();

// React Native's own Jest mock of AppState never calls its listeners.
export const fakeAppState = {
  currentState: "active",
  addEventListener(_eventName, listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};

export function emitAppState(appState) {
  listeners.forEach((listener) => listener(appState));
}
