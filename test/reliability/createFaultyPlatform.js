import { createRepeatablePlatform } from '../fixtures/createRepeatablePlatform';
import { interceptOperations, writePartialOutput } from './interceptOperations';

/** A platform whose operations can fail while `runWithFault` runs a task. */
export function createFaultyPlatform(rootDirectory) {
  const platform = createRepeatablePlatform(rootDirectory, 'new');
  let shouldFail = () => false;
  let operationCount = 0;

  async function runOperation(operation) {
    operationCount += 1;
    if (!shouldFail(operationCount - 1)) {
      return operation.run();
    }
    if (operation.name === 'close') {
      // The next launch is in this process, so nothing else releases the lock.
      await operation.run();
    }
    await writePartialOutput(platform.fileStore, operation);
    throw new Error(`injected fault in ${operation.name}`);
  }

  /** Fails each operation of `task` whose index `isFaultyIndex` accepts. */
  async function runWithFault(isFaultyIndex, task) {
    operationCount = 0;
    shouldFail = isFaultyIndex;
    const [{ status }] = await Promise.allSettled([task()]);
    shouldFail = () => false;
    return { isAcknowledged: status === 'fulfilled', operationCount };
  }

  return { ...interceptOperations(platform, runOperation), runWithFault };
}
