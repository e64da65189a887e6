/** Mocks an Expo native module that has the given async functions and emits events. */
export function createNativeModuleMock(functionNames: string[]) {
  const subscriptions = new Set<{ eventName: string; listener: () => void }>();
  return {
    ...Object.fromEntries(functionNames.map((name) => [name, jest.fn(async () => {})])),
    addListener: (eventName: string, listener: () => void) => {
      const subscription = { eventName, listener };
      subscriptions.add(subscription);
      return { remove: () => subscriptions.delete(subscription) };
    },
    emit: (eventName: string) =>
      [...subscriptions]
        .filter((subscription) => subscription.eventName === eventName)
        .forEach(({ listener }) => listener()),
  };
}
