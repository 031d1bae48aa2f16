// Follows RNShareImpl.java and RNShare.mm in react-native-share.
import { registerNativeModule } from './nativeModules';

export const fakeShare = registerNativeModule('RNShare', {
  open: async () => ({ success: true, message: 'OK' }),
  isBase64File: async url => url.startsWith('data:'),
});
