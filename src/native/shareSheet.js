import Share from 'react-native-share';

import { getRootName, resolveFileUri } from './paths';

export const shareSheet = {
  async shareFile({ path, mimeType }) {
    // For any other path, Android opens the sheet without the file.
    if (getRootName(path) !== 'cache') {
      throw new Error(`path must be under cache, received "${path}"`);
    }
    await Share.open({
      url: resolveFileUri(path),
      type: mimeType,
      failOnCancel: false,
    });
  },
};
