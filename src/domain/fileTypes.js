const EXTENSIONS_BY_KIND = {
  pdf: ['pdf'],
  excel: ['xlsx', 'xls', 'xlsm'],
  word: ['docx', 'doc'],
  powerpoint: ['pptx', 'ppt'],
  image: ['jpg', 'jpeg', 'png', 'heic', 'gif', 'webp', 'tif', 'tiff'],
  email: ['eml', 'msg'],
  text: ['txt'],
};

// The system viewers choose an app by extension, and some document providers
// return a name without one.
const EXTENSION_BY_MIME_TYPE = {
  'application/pdf': 'pdf',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet': 'xlsx',
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document':
    'docx',
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'message/rfc822': 'eml',
  'text/plain': 'txt',
};

/** A lower-case ASCII extension that is safe in a path, or null. */
export function getFileExtension({ originalName, mimeType }) {
  // The lookahead keeps the end of a date, as in 見積2026.10.07, from matching.
  const match = /\.(?!\d+$)([a-z0-9]{1,10})$/.exec(
    originalName.normalize('NFKC').toLowerCase(),
  );
  return match?.[1] ?? EXTENSION_BY_MIME_TYPE[mimeType] ?? null;
}

export function getFileKind(attachment) {
  const extension = getFileExtension(attachment);
  const kind = Object.keys(EXTENSIONS_BY_KIND).find(candidate =>
    EXTENSIONS_BY_KIND[candidate].includes(extension),
  );
  return kind ?? 'other';
}
