import { interceptOperations } from '../reliability/interceptOperations';

/**
 * One launch of the App: its platform object, and control over the SQL
 * statements and file operations that it makes. A `pattern` is tested against a
 * statement's SQL, or else against the name of the adapter method.
 */
export function createAppProcess(testPlatform) {
  const runningOperations = new Set();
  const rules = new Set();
  let activityCount = 0;
  let connection = null;

  function recordActivity() {
    activityCount += 1;
  }

  async function openDatabase(path) {
    connection = await testPlatform.openDatabase(path);
    return connection;
  }

  async function runOperation({ name, parameters, run }) {
    const description = name === 'execute' ? parameters[0] : name;
    await [...rules].find(rule => rule.pattern.test(description))?.beforeRun();

    const operation = run();
    runningOperations.add(operation);
    recordActivity();
    try {
      return await operation;
    } finally {
      runningOperations.delete(operation);
      recordActivity();
    }
  }

  function addRule(pattern, beforeRun) {
    const rule = { pattern, beforeRun };
    rules.add(rule);
    return () => rules.delete(rule);
  }

  /** Returns the function that ends the failures. */
  function failOperations(pattern, message = 'disk I/O error') {
    return addRule(pattern, () => Promise.reject(new Error(message)));
  }

  /** Returns the function that resumes the operations. */
  function pauseOperations(pattern) {
    let resolvePause;
    const pause = new Promise(resolve => {
      resolvePause = resolve;
    });
    const removeRule = addRule(pattern, () => pause);
    return () => {
      removeRule();
      resolvePause();
    };
  }

  async function terminate() {
    pauseOperations(/./);
    await connection.close();
  }

  return {
    platform: interceptOperations(
      { ...testPlatform, openDatabase },
      runOperation,
    ),
    failOperations,
    pauseOperations,
    terminate,
    listRows: tableName => connection.execute(`SELECT * FROM ${tableName}`),
    recordActivity,
    getActivityCount: () => activityCount,
    waitForOperations: () => Promise.allSettled(runningOperations),
  };
}
