// The part of react-native-blob-util that react-native-pdf touches for a local file.
import { fakeDevice } from './fakeDevice';
import { registerNativeModule } from './nativeModules';

export const fakeBlobUtil = registerNativeModule(
  'ReactNativeBlobUtil',
  {
    unlink: (_path, callback) => callback(null),
    fetchBlob() {},
    fetchBlobForm() {},
  },
  { CacheDir: fakeDevice.cachesDirectory },
);
