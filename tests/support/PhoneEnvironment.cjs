const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** The presets replace `fetch` with a stub; this exposes Node's as `nodeFetch` for loopback HTTP. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeFetch = fetch;
  }
};
