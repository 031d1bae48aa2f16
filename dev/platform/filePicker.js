import { downloadFile } from './downloadFile';

export function describePickedFile(file) {
  return {
    uri: URL.createObjectURL(file),
    name: file.name,
    mimeType: file.type || 'application/octet-stream',
    sizeBytes: file.size,
  };
}

export const filePicker = {
  async pickFiles({ allowMultiple }) {
    const input = document.createElement('input');
    input.type = 'file';
    input.multiple = allowMultiple;
    input.hidden = true;
    document.body.append(input);
    await new Promise(resolve => {
      input.addEventListener('change', resolve);
      input.addEventListener('cancel', resolve);
      input.click();
    });
    input.remove();
    return Array.from(input.files, describePickedFile);
  },

  async saveFile({ path }) {
    await downloadFile(path);
    return true;
  },
};
