import { randomBytes } from 'node:crypto';

import { registerNativeModule } from './nativeModules';

// Hermes has no global `crypto`, and React Native runs without the bridge.
Object.defineProperty(global, 'crypto', { value: undefined, writable: true });
global.RN$Bridgeless = true;

export const fakeRandomValues = registerNativeModule('RNGetRandomValues', {
  getRandomBase64: byteCount => randomBytes(byteCount).toString('base64'),
});
