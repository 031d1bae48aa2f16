// Each fake in this directory replaces one native module, with the results and
// errors that its source gives on Platform.OS. A library looks its module up on
// import, so a test imports the fake before the adapter.
import { NativeModules, Platform } from 'react-native';

/**
 * Registers a native module whose methods are Jest mocks. Before each test, they
 * return to the implementations in `methods`.
 */
export function registerNativeModule(name, methods, constants = {}) {
  const nativeModule = {
    ...constants,
    getConstants: () => constants,
    addListener() {},
    removeListeners() {},
  };
  for (const [methodName, implementation] of Object.entries(methods)) {
    const method = jest.fn(implementation);
    nativeModule[methodName] = method;
    beforeEach(() => {
      method.mockReset().mockImplementation(implementation);
    });
  }
  NativeModules[name] = nativeModule;
  return nativeModule;
}

/** The error that JavaScript receives from a native `reject(code, message)`. */
export function createNativeError(code, message) {
  return Object.assign(new Error(message), { code });
}

/** Takes `{ ios: [code, message], android: [code, message] }`. */
export function selectNativeError(rejectionByPlatform) {
  return createNativeError(...Platform.select(rejectionByPlatform));
}

/** Defines tests that exist only in the Jest project of `platformName`. */
export function describeOnPlatform(platformName, defineTests) {
  if (Platform.OS === platformName) {
    describe(`on ${platformName}`, defineTests);
  }
}
