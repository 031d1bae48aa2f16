import { Mutex } from 'async-mutex';

const lockByPlatform = new WeakMap();

/**
 * Serializes the tasks that create or delete whole directories: launch
 * clean-up, backup and restore. `task` receives the state that the lock guards:
 * `pendingRestoreId` is set while a prepared restore waits for the user.
 */
export function runWithDirectoryLock(platform, task) {
  if (!lockByPlatform.has(platform)) {
    lockByPlatform.set(platform, {
      mutex: new Mutex(),
      state: { pendingRestoreId: null },
    });
  }
  const { mutex, state } = lockByPlatform.get(platform);
  return mutex.runExclusive(() => task(state));
}
