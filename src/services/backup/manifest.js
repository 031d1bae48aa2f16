import * as v from 'valibot';
import { AppError } from '../../domain/AppError';
import { ATTACHMENT_DIRECTORY, DATABASE_FILE } from '../../storage/paths';

export const MANIFEST_FILE = 'manifest.json';

const FORMAT_NAME = 'oriai-backup';
const FORMAT_VERSION = 1;

// The manifest is read into memory. This is enough for 400,000 files.
const MAX_MANIFEST_BYTES = 64 * 1024 * 1024;

const ATTACHMENT_PATH_PATTERN = new RegExp(
  `^${ATTACHMENT_DIRECTORY}/[\\w-]+\\.\\w+$`,
);

const wholeNumberSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

// Every format version keeps these two fields.
const headerSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.looseObject({ format: v.literal(FORMAT_NAME), formatVersion: v.number() }),
);

const contentSchema = v.object({
  createdAt: wholeNumberSchema,
  counts: v.object({
    caseCount: wholeNumberSchema,
    eventCount: wholeNumberSchema,
    attachmentCount: wholeNumberSchema,
  }),
  files: v.pipe(
    v.array(
      v.object({
        path: v.string(),
        sizeBytes: wholeNumberSchema,
        sha256: v.string(),
      }),
    ),
    v.someItem(file => file.path === DATABASE_FILE),
  ),
  skippedPaths: v.array(v.string()),
});

export function pickCounts({ caseCount, eventCount, attachmentCount }) {
  return { caseCount, eventCount, attachmentCount };
}

/** The manifest entry of the file at `path` below `directory`. */
export async function describeFile(fileStore, directory, path) {
  return {
    path,
    sizeBytes: await fileStore.getFileSize(`${directory}/${path}`),
    sha256: await fileStore.hashFile(`${directory}/${path}`),
  };
}

export function writeManifest(fileStore, directory, content) {
  return fileStore.writeText(
    `${directory}/${MANIFEST_FILE}`,
    JSON.stringify({
      format: FORMAT_NAME,
      formatVersion: FORMAT_VERSION,
      ...content,
    }),
  );
}

/** The validated manifest in `directory`. Its file paths are safe to use. */
export async function readManifest(fileStore, directory) {
  const path = `${directory}/${MANIFEST_FILE}`;
  const sizeBytes = await fileStore.getFileSize(path);
  if (sizeBytes > MAX_MANIFEST_BYTES) {
    throw new AppError(
      'foreignArchive',
      `${path} has ${sizeBytes} bytes, expected at most ${MAX_MANIFEST_BYTES}`,
    );
  }
  const manifest = parseManifest(await fileStore.readText(path));
  manifest.files
    .filter(file => file.path !== DATABASE_FILE)
    .forEach(file => assertAttachmentPath(file.path));
  return manifest;
}

export function assertAttachmentPath(path) {
  if (!ATTACHMENT_PATH_PATTERN.test(path)) {
    throw new AppError(
      'unsafeArchivePath',
      `path must name a file in ${ATTACHMENT_DIRECTORY}, received ${path}`,
    );
  }
}

function parseManifest(text) {
  const header = v.safeParse(headerSchema, text);
  if (!header.success) {
    throw new AppError(
      'foreignArchive',
      `${MANIFEST_FILE} does not have format ${FORMAT_NAME}`,
    );
  }
  const { formatVersion } = header.output;
  if (formatVersion > FORMAT_VERSION) {
    throw new AppError(
      'newerBackup',
      `formatVersion must be at most ${FORMAT_VERSION}, received ${formatVersion}`,
    );
  }
  const content = v.safeParse(contentSchema, header.output);
  if (!content.success) {
    throw new AppError(
      'damagedBackup',
      `${MANIFEST_FILE} has an invalid ${v.getDotPath(content.issues[0])}`,
    );
  }
  return content.output;
}
