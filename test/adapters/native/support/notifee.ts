/**
 * Loads the adapter on Notifee's real JavaScript, validators included, with
 * only the native module mocked. Notifee reads the platform once, at import.
 */
export function loadNotifeeAdapter(os: 'android' | 'ios') {
  jest.resetModules();
  const {
    AppRegistry,
    DeviceEventEmitter,
    NativeModules,
    Platform,
  } = require('react-native');
  Platform.OS = os;
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  const native = {
    ANDROID_API_LEVEL: 34,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannel: jest.fn().mockResolvedValue(undefined),
    createTriggerNotification: jest.fn().mockResolvedValue(undefined),
    setNotificationCategories: jest.fn().mockResolvedValue(undefined),
    getChannel: jest.fn().mockResolvedValue(null),
    getDisplayedNotifications: jest.fn().mockResolvedValue([]),
    cancelAllNotificationsWithIds: jest.fn().mockResolvedValue(undefined),
    getTriggerNotificationIds: jest.fn().mockResolvedValue([]),
    getInitialNotification: jest.fn().mockResolvedValue(null),
    getNotificationSettings: jest.fn().mockResolvedValue({
      authorizationStatus: 1,
      android: { alarm: 1 },
      ios: { sound: 1 },
    }),
  };
  NativeModules.NotifeeApiModule = native;

  const {
    notificationScheduler,
  } = require('../../../../src/adapters/native/notificationScheduler');
  require('../../../../src/adapters/native/notificationEvents').registerNotificationHandlers();

  const eventName = 'app.notifee.notification-event';
  return {
    native,
    notifee: require('@notifee/react-native'),
    scheduler: notificationScheduler,
    emitForegroundEvent: (event: object) =>
      DeviceEventEmitter.emit(eventName, event),
    emitIosBackgroundEvent: (event: object) =>
      DeviceEventEmitter.emit(`${eventName}-background`, event),
    emitAndroidBackgroundEvent: (event: object) => {
      const [, createTask] = registerHeadlessTask.mock.calls.find(
        ([name]) => name === eventName,
      );
      return createTask()(event);
    },
  };
}
