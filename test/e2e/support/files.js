import { readFile } from 'node:fs/promises';

export const DATABASE_PATH = 'data/1/oriai.db';

const MIME_TYPES = {
  pdf: 'application/pdf',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  zip: 'application/zip',
};

/** A file chooser payload: `name`, then every byte value, repeated. */
export function buildFile(name) {
  const byteValues = Uint8Array.from({ length: 256 }, (_, index) => index);
  const pattern = Buffer.concat([Buffer.from(name), byteValues]);
  return {
    name,
    mimeType: MIME_TYPES[name.split('.').at(-1)],
    buffer: Buffer.alloc(48_000, pattern),
  };
}

/** Runs `action`, and returns its download as a file chooser payload. */
export async function captureDownload(app, action) {
  const downloadPromise = app.page.waitForEvent('download');
  await action();
  const download = await downloadPromise;
  return {
    name: download.suggestedFilename(),
    mimeType: 'application/octet-stream',
    buffer: await readFile(await download.path()),
  };
}
