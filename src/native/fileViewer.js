import FileViewer from 'react-native-file-viewer';

import { AppError } from '../domain/AppError';
import { resolvePath } from './paths';

// The library's errors have no code. iOS previews every type in Quick Look.
const ANDROID_NO_VIEWER_MESSAGE = 'No app associated with this mime type';

export const fileViewer = {
  async openFile({ path, displayName }) {
    try {
      await FileViewer.open(resolvePath(path), { displayName });
    } catch (error) {
      if (error.message === ANDROID_NO_VIEWER_MESSAGE) {
        throw new AppError('noViewer', `No installed app opens ${path}`, {
          cause: error,
        });
      }
      throw error;
    }
  },
};
