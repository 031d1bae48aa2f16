import { AppError } from '../../src/domain/AppError';

const AES_256_STRENGTH = 3;

async function loadZipLibrary() {
  const zip = await import('@zip.js/zip.js');
  zip.configure({ useWebWorkers: false });
  return zip;
}

function getErrorCode(zip, error) {
  switch (error.message) {
    case zip.ERR_ENCRYPTED:
    case zip.ERR_INVALID_PASSWORD:
      return 'wrongPassword';
    case zip.ERR_UNSAFE_FILENAME:
      return 'unsafeArchivePath';
    case zip.ERR_AMBIGUOUS_ARCHIVE:
    case zip.ERR_BAD_FORMAT:
    case zip.ERR_CENTRAL_DIRECTORY_NOT_FOUND:
    case zip.ERR_ENCRYPTED_CENTRAL_DIRECTORY:
    case zip.ERR_ENTRY_DATA_OUT_OF_BOUNDS:
    case zip.ERR_EOCDR_LOCATOR_ZIP64_NOT_FOUND:
    case zip.ERR_EOCDR_NOT_FOUND:
    case zip.ERR_EXTRAFIELD_ZIP64_NOT_FOUND:
    case zip.ERR_INVALID_AUTHENTICATION_CODE:
    case zip.ERR_INVALID_COMPRESSED_DATA:
    case zip.ERR_INVALID_CRC32:
    case zip.ERR_INVALID_UNCOMPRESSED_SIZE:
    case zip.ERR_LOCAL_FILE_HEADER_NOT_FOUND:
    case zip.ERR_OVERLAPPING_ENTRY:
    case zip.ERR_SPLIT_ZIP_FILE:
    case zip.ERR_UNSUPPORTED_COMPRESSION:
    case zip.ERR_UNSUPPORTED_ENCRYPTION:
    case zip.ERR_UNSUPPORTED_UINT64:
      return 'invalidArchive';
    default:
      return null;
  }
}

/**
 * The platform's `archiver` on zip.js, for the browser preview and for Node.
 * The caller supplies the file access, and each function may be asynchronous:
 *
 * - `listFiles(directory)`: every file below it, as paths relative to it
 * - `openBlob(path)`: the file as a Blob
 * - `openWritable(path)`: a WritableStream, with parent directories created
 *
 * Their errors pass through unchanged, so `storageFull` is the caller's to report.
 */
export function createZipArchiver({ listFiles, openBlob, openWritable }) {
  async function readArchive(archivePath, processEntries) {
    const zip = await loadZipLibrary();
    const reader = new zip.ZipReader(
      new zip.BlobReader(await openBlob(archivePath)),
      { checkCrc32: true },
    );
    try {
      const entries = await reader.getEntries();
      return await processEntries(entries.filter(entry => !entry.directory));
    } catch (error) {
      const errorCode = getErrorCode(zip, error);
      if (errorCode === null) {
        throw error;
      }
      throw new AppError(
        errorCode,
        `Cannot read archive ${archivePath}: ${error.message}`,
        { cause: error },
      );
    } finally {
      await reader.close();
    }
  }

  async function createArchive({
    sourceDirectory,
    archivePath,
    password,
    onProgress,
  }) {
    const zip = await loadZipLibrary();
    const filePaths = await listFiles(sourceDirectory);
    const writer = new zip.ZipWriter(await openWritable(archivePath), {
      password: password ?? undefined,
      encryptionStrength: AES_256_STRENGTH,
    });
    for (const [index, filePath] of filePaths.entries()) {
      onProgress?.(index / filePaths.length);
      const blob = await openBlob(`${sourceDirectory}/${filePath}`);
      await writer.add(filePath, new zip.BlobReader(blob));
    }
    await writer.close();
    onProgress?.(1);
  }

  function inspectArchive(archivePath) {
    return readArchive(archivePath, entries => ({
      isEncrypted: entries.some(entry => entry.encrypted),
      uncompressedBytes: entries.reduce(
        (totalBytes, entry) => totalBytes + entry.uncompressedSize,
        0,
      ),
    }));
  }

  function extractArchive({
    archivePath,
    targetDirectory,
    password,
    onProgress,
  }) {
    return readArchive(archivePath, async entries => {
      for (const [index, entry] of entries.entries()) {
        onProgress?.(index / entries.length);
        await entry.getData(
          await openWritable(`${targetDirectory}/${entry.filename}`),
          { password: password ?? undefined },
        );
      }
      onProgress?.(1);
    });
  }

  return { createArchive, inspectArchive, extractArchive };
}
