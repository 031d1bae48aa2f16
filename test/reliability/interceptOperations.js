/**
 * A copy of `platform` that passes each SQL statement and file operation to
 * `intercept({ name, parameters, run })`, which decides whether to run it.
 */
export function interceptOperations(platform, intercept) {
  function wrapFunction(name, operation) {
    return async (...parameters) =>
      intercept({ name, parameters, run: () => operation(...parameters) });
  }

  function wrapAdapter(adapter) {
    return Object.fromEntries(
      Object.entries(adapter).map(([name, operation]) => [
        name,
        wrapFunction(name, operation),
      ]),
    );
  }

  return {
    ...platform,
    archiver: wrapAdapter(platform.archiver),
    filePicker: wrapAdapter(platform.filePicker),
    fileStore: wrapAdapter(platform.fileStore),
    openDatabase: wrapFunction('openDatabase', async path =>
      wrapAdapter(await platform.openDatabase(path)),
    ),
  };
}

const OUTPUT_PATH_GETTER_BY_OPERATION = {
  copyFile: ([, destinationPath]) => destinationPath,
  createArchive: ([options]) => options.archivePath,
  createSnapshot: ([path]) => path,
  extractArchive: ([options]) => `${options.targetDirectory}/oriai.db`,
  importFile: ([, destinationPath]) => destinationPath,
  writeText: ([path]) => path,
};

/** Leaves the partial file of an `operation` that was interrupted, if any. */
export async function writePartialOutput(fileStore, { name, parameters }) {
  if (name in OUTPUT_PATH_GETTER_BY_OPERATION) {
    const path = OUTPUT_PATH_GETTER_BY_OPERATION[name](parameters);
    await fileStore.writeText(path, 'partial content');
  }
}
