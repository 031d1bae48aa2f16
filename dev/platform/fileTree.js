import { AppError } from '../../src/domain/AppError';

// The preview's file system: one IndexedDB record `{ path, blob }` per entry,
// where a directory's blob is null.
const STORE_NAME = 'entries';

const connectionPromise = new Promise((resolve, reject) => {
  const request = indexedDB.open('oriai-preview');
  request.onupgradeneeded = () =>
    request.result.createObjectStore(STORE_NAME, { keyPath: 'path' });
  request.onsuccess = () => resolve(request.result);
  request.onerror = () => reject(request.error);
});

function convertStorageError(error) {
  return error.name === 'QuotaExceededError'
    ? new AppError('storageFull', 'IndexedDB quota exceeded', { cause: error })
    : error;
}

/** Resolves with the request's result once its transaction has committed. */
async function runRequest(mode, createRequest) {
  const transaction = (await connectionPromise).transaction(STORE_NAME, mode);
  const request = createRequest(transaction.objectStore(STORE_NAME));
  return new Promise((resolve, reject) => {
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () => reject(convertStorageError(transaction.error));
  });
}

function getDescendantRange(path) {
  return IDBKeyRange.bound(`${path}/`, `${path}/\uffff`);
}

export function getParentPath(path) {
  return path.split('/').slice(0, -1).join('/');
}

function getEntry(path) {
  return runRequest('readonly', store => store.get(path));
}

export function getFileName(path) {
  return path.split('/').at(-1);
}

export async function hasPath(path) {
  return (await getEntry(path)) !== undefined;
}

export function listDescendants(path) {
  return runRequest('readonly', store =>
    store.getAll(getDescendantRange(path)),
  );
}

export async function listChildren(path) {
  const entries = await listDescendants(path);
  return entries.filter(entry => getParentPath(entry.path) === path);
}

export async function createDirectory(path) {
  if (path !== '' && !(await hasPath(path))) {
    await createDirectory(getParentPath(path));
    await runRequest('readwrite', store => store.put({ path, blob: null }));
  }
}

export async function readFile(path) {
  const entry = await getEntry(path);
  if (!entry?.blob) {
    throw new Error(`No file exists at ${path}`);
  }
  return entry.blob;
}

export async function writeFile(path, blob) {
  const parentPath = getParentPath(path);
  if (parentPath !== '' && !(await hasPath(parentPath))) {
    throw new Error(`No directory exists at ${parentPath}`);
  }
  await runRequest('readwrite', store => store.put({ path, blob }));
}

export async function writeNewFile(path, blob) {
  if (await hasPath(path)) {
    throw new Error(`Destination ${path} already exists`);
  }
  await writeFile(path, blob);
}

export function deletePath(path) {
  return runRequest('readwrite', store => {
    store.delete(getDescendantRange(path));
    return store.delete(path);
  });
}

export function clearFileTree() {
  return runRequest('readwrite', store => store.clear());
}
