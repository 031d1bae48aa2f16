// Two libraries write users' data to the system's temporary directory, which is
// outside the `cache` root, and neither deletes it.
import RNFS from 'react-native-fs';

export const RENDERED_PDF_PREFIX = 'oriai-render';

async function listTemporaryEntries(matchesName) {
  const entries = await RNFS.readDir(RNFS.TemporaryDirectoryPath);
  return entries.filter(entry => matchesName(entry.name));
}

function deleteEntries(entries) {
  return Promise.all(entries.map(entry => RNFS.unlink(entry.path)));
}

/** The iOS picker copies each picked file to `<bundle id>-Inbox`. */
export async function deletePickerCopies() {
  const inboxes = await listTemporaryEntries(name => name.endsWith('-Inbox'));
  for (const inbox of inboxes) {
    await deleteEntries(await RNFS.readDir(inbox.path));
  }
}

export async function deleteRenderedPdfs() {
  await deleteEntries(
    await listTemporaryEntries(name => name.startsWith(RENDERED_PDF_PREFIX)),
  );
}
