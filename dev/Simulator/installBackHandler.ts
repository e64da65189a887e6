import { BackHandler } from 'react-native';

type BackListener = () => boolean | null | undefined;

/**
 * Gives react-native-web's empty `BackHandler` Android's behaviour: the newest listener runs first,
 * and one that returns true consumes the press. Returns the function that presses Back.
 */
export function installBackHandler(): () => void {
  let listeners: BackListener[] = [];

  Object.assign(BackHandler, {
    addEventListener: (_eventName: string, listener: BackListener) => {
      listeners = [listener, ...listeners];
      return {
        remove: () => {
          listeners = listeners.filter((candidate) => candidate !== listener);
        },
      };
    },
  });
  return () => {
    listeners.some((listener) => listener());
  };
}
