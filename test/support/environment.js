const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Tests get a copy of `process.env`, so only the environment can change the time zone. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setProcessTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
    this.global.setProcessTimeZone('UTC');
  }
};
