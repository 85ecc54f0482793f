import { BackHandler } from 'react-native';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/**
 * Replaces the inert iOS `BackHandler` with Android's behaviour. The returned
 * function presses Back and tells whether a listener handled it.
 */
export function installBackButton(): () => boolean {
  let listeners: BackListener[] = [];
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_eventName, listener) => {
      listeners = [listener, ...listeners];
      return {
        remove: () => {
          listeners = listeners.filter(candidate => candidate !== listener);
        },
      };
    });
  return () =>
    listeners.some(listener =>
      listener({ type: 'hardwareBackPress', timeStamp: Date.now() }),
    );
}
