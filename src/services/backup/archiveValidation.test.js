import fs from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { populateDataStore } from '../../../test/fixtures/populateDataStore';
import {
  createPickedFile,
  createTestPlatform,
} from '../../../test/platform/createTestPlatform';
import {
  copyToPickedFile,
  exportBackup,
  prepareRestoreFromFile,
} from '../../../test/reliability/backupSteps';
import {
  corruptTable,
  executeOnFile,
  truncateIndex,
} from '../../../test/reliability/corruptDatabase';
import {
  listEntryNames,
  readDataState,
} from '../../../test/reliability/dataState';
import { FREE_SPACE_MARGIN_BYTES } from '../../domain/limits';
import { SCHEMA_VERSION } from '../../storage/migrations';
import { openDataStore } from '../openDataStore';
import { createBackup } from './createBackup';
import { describeFile } from './manifest';

const EDIT_DIRECTORY = 'cache/edit/Oriai-backup';
const UNSAFE_PATHS = [
  '../1/oriai.db',
  'attachments/../../1/oriai.db',
  'attachments/..\\oriai.db',
  '/attachments/a.txt',
  'oriai.db-wal',
  'committed',
];

let platform;
let currentDataStore;
let attachmentPath;

beforeEach(async () => {
  platform = createTestPlatform();
  currentDataStore = await openDataStore(platform);
  const { recordedFile } = await populateDataStore(currentDataStore);
  attachmentPath = recordedFile.localPath;
});

/** Asserts that `pickedFile` is refused with `code`, and changes nothing. */
async function expectRefusal(code, pickedFile, password = null) {
  const expectedState = await readDataState(currentDataStore);

  await expect(
    prepareRestoreFromFile(platform, pickedFile, {
      currentDataStore,
      password,
    }),
  ).rejects.toMatchObject({ code });

  expect(await readDataState(currentDataStore)).toEqual(expectedState);
  expect(await listEntryNames(platform, 'data')).toEqual(['1']);
}

async function editArchiveBytes(edit) {
  const { uri } = await exportBackup(currentDataStore);
  const text = edit(fs.readFileSync(fileURLToPath(uri), 'latin1'));
  return createPickedFile(platform, { content: Buffer.from(text, 'latin1') });
}

function getEditPath(path) {
  return join(platform.rootDirectory, EDIT_DIRECTORY, path);
}

async function editFiles(edit, sourceDirectory = EDIT_DIRECTORY) {
  const { archiver, fileStore } = platform;
  const backup = await createBackup(currentDataStore, { password: null });
  const options = { archivePath: backup.path, password: null };
  await fileStore.createDirectory(EDIT_DIRECTORY);
  await archiver.extractArchive({
    ...options,
    targetDirectory: EDIT_DIRECTORY,
  });
  await edit();
  await archiver.createArchive({ ...options, sourceDirectory });
  return copyToPickedFile(platform, backup.path);
}

function replaceFile(path, content) {
  return editFiles(() => fs.writeFileSync(getEditPath(path), content));
}

function editManifest(edit) {
  return editFiles(async () => {
    const manifest = JSON.parse(fs.readFileSync(getEditPath('manifest.json')));
    await edit(manifest);
    fs.writeFileSync(getEditPath('manifest.json'), JSON.stringify(manifest));
  });
}

/** The manifest gets the new hash, so only the database's own checks apply. */
function editDatabase(edit) {
  return editManifest(async ({ files }) => {
    edit(getEditPath('oriai.db'));
    files[0] = await describeFile(
      platform.fileStore,
      EDIT_DIRECTORY,
      'oriai.db',
    );
  });
}

function runStatements(...statements) {
  return editDatabase(path =>
    statements.forEach(sql => executeOnFile(path, sql)),
  );
}

const INVALID_FILES_BY_CODE = {
  invalidArchive: {
    'an empty file': () => editArchiveBytes(() => ''),
    'a file that is no zip': () => editArchiveBytes(() => '%PDF-1.7'),
    'a truncated zip': () => editArchiveBytes(text => text.slice(0, -100)),
  },
  foreignArchive: {
    'a zip without a manifest': () =>
      editFiles(() => fs.rmSync(getEditPath('manifest.json'))),
    'the manifest of another app': () =>
      replaceFile('manifest.json', '{"manifest_version":3}'),
    'a manifest that is no JSON': () => replaceFile('manifest.json', '<xml/>'),
  },
  newerBackup: {
    'a newer format': () =>
      replaceFile(
        'manifest.json',
        '{"format":"oriai-backup","formatVersion":2}',
      ),
    'a newer schema': () =>
      runStatements(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`),
  },
  damagedBackup: {
    'a missing file': () =>
      editFiles(() => fs.rmSync(getEditPath(attachmentPath))),
    'a file of another size': () => replaceFile(attachmentPath, 'short'),
    'a file with one changed byte': () =>
      editFiles(() =>
        fs.writeFileSync(getEditPath(attachmentPath), 'x', { flag: 'r+' }),
      ),
    'a manifest without the database': () =>
      editManifest(({ files }) => files.shift()),
    'a manifest without an attachment': () =>
      editManifest(({ files }) => files.pop()),
    'an empty database': () => editDatabase(path => fs.truncateSync(path)),
    'a corrupt table': () => editDatabase(path => corruptTable(path, 'events')),
    'a corrupt index': () =>
      editDatabase(path => truncateIndex(path, 'cases_by_source')),
    'events without their case': () => runStatements('DELETE FROM cases'),
  },
  unsafeArchivePath: {
    'a zip entry outside its directory': () =>
      editArchiveBytes(text => text.replaceAll('attachments/', '../../1/abc/')),
  },
};

describe.each(Object.entries(INVALID_FILES_BY_CODE))('%s', (code, files) => {
  it.each(Object.entries(files))('refuses %s', async (_name, createFile) => {
    await expectRefusal(code, await createFile());
  });
});

describe.each(UNSAFE_PATHS)('the path %s', path => {
  it('is refused in the manifest', async () => {
    const pickedFile = await editManifest(({ files }) =>
      files.push({ ...files[1], path }),
    );

    await expectRefusal('unsafeArchivePath', pickedFile);
  });

  it('is refused in an attachment row', async () => {
    const pickedFile = await runStatements(
      'DROP TRIGGER attachments_reject_update',
      `UPDATE attachments SET localPath = '${path}'`,
    );

    await expectRefusal('unsafeArchivePath', pickedFile);
  });

  it('is refused in a draft', async () => {
    const pickedFile = await runStatements(
      `UPDATE drafts SET valuesJson =
         json_replace(valuesJson, '$.attachments[0].localPath', '${path}')`,
    );

    await expectRefusal('unsafeArchivePath', pickedFile);
  });
});

it.each(['Correct', ' ', null])('refuses the password %p', async password => {
  const pickedFile = await exportBackup(currentDataStore, {
    password: 'correct',
  });

  await expectRefusal('wrongPassword', pickedFile, password);
});

it('refuses an archive larger than the free space', async () => {
  const sizeBytes = Number.MAX_SAFE_INTEGER / 2;

  await expectRefusal(
    'insufficientSpace',
    createPickedFile(platform, { sizeBytes }),
  );
});

it('refuses an archive that fits only while it is compressed', async () => {
  const pickedFile = await editArchiveBytes(text => text);
  platform.fileStore.getFreeBytes = async () =>
    pickedFile.sizeBytes + FREE_SPACE_MARGIN_BYTES;

  await expectRefusal('insufficientSpace', pickedFile);
});

it.each(['committed', 'oriai.db-wal'])(
  'ignores an extra file %s',
  async name => {
    await prepareRestoreFromFile(platform, await replaceFile(name, '1'));

    expect(await listEntryNames(platform, 'data/2')).toEqual([
      'attachments',
      'oriai.db',
    ]);
  },
);

it.each(['Oriai-backup', 'Oriai-backup 2', 'Oriai-backup (1)', '2027.01.08'])(
  'accepts a backup that was compressed again inside the directory %j',
  async name => {
    const renameDirectory = () =>
      fs.renameSync(getEditPath(''), getEditPath(`../${name}`));
    const pickedFile = await editFiles(renameDirectory, 'cache/edit');

    const { backup } = await prepareRestoreFromFile(platform, pickedFile);

    expect(backup.caseCount).toBe(4);
  },
);
