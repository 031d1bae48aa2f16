// Follows RNFileViewerModule.java and RNFileViewerManager.m in react-native-file-viewer.
import { DeviceEventEmitter } from 'react-native';

import { registerNativeModule } from './nativeModules';

function createOpenMethod(error) {
  return (_path, id) =>
    DeviceEventEmitter.emit('RNFileViewerDidOpen', { id, error });
}

export const fakeFileViewer = registerNativeModule('RNFileViewer', {
  open: createOpenMethod(),
});

export function failNextOpen(message) {
  fakeFileViewer.open.mockImplementationOnce(createOpenMethod(message));
}
