import { downloadFile } from './downloadFile';
import { readFile } from './fileTree';

// A blob URL has the preview's origin, so only types that can't run a script
// there open in a tab. HTML, SVG and all other files are downloaded.
const VIEWABLE_MIME_TYPES = new Map([
  ['pdf', 'application/pdf'],
  ['png', 'image/png'],
  ['jpg', 'image/jpeg'],
  ['jpeg', 'image/jpeg'],
  ['gif', 'image/gif'],
  ['webp', 'image/webp'],
]);

export const fileViewer = {
  async openFile({ path, displayName }) {
    const type = VIEWABLE_MIME_TYPES.get(path.split('.').at(-1).toLowerCase());
    if (type) {
      const blob = new Blob([await readFile(path)], { type });
      window.open(URL.createObjectURL(blob), '_blank', 'noopener');
    } else {
      await downloadFile(path, displayName);
    }
  },
};
