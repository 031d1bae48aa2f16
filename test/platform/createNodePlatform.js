import { randomUUID } from 'node:crypto';

import { systemClock } from '../../src/systemClock';
import { createNodeArchiver } from './createNodeArchiver';
import { createNodeFileStore } from './createNodeFileStore';
import { openNodeDatabase } from './openNodeDatabase';

/**
 * The storage half of the platform object, on real files under the existing
 * `rootDirectory`. It uses no Jest or React API, so that benchmarks and child
 * processes can load it.
 */
export function createNodePlatform(rootDirectory) {
  return {
    openDatabase: path => openNodeDatabase(rootDirectory, path),
    fileStore: createNodeFileStore(rootDirectory),
    archiver: createNodeArchiver(rootDirectory),
    clock: systemClock,
    generateId: () => randomUUID(),
  };
}
