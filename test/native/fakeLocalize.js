import { registerNativeModule } from './nativeModules';

export const fakeLocalize = registerNativeModule('RNLocalize', {
  getLocales: () => [{ languageTag: 'en-US' }],
});
