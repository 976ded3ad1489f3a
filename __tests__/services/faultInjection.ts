/**
 * Records each SQL statement of `platform` as a step, and with `includeFiles` each file operation.
 * The step at `faultIndex` throws instead of running. With `isFatal`, so does every later step,
 * which leaves storage as a killed process leaves it.
 */
export function injectFault(
  platform,
  { faultIndex = -1, isFatal = false, includeFiles = false } = {},
) {
  const steps = [];
  const targets = [
    platform.database,
    ...(includeFiles ? [platform.fileSystem, platform.zipArchiver] : []),
  ];
  const originals = targets.map((target) => ({ ...target }));

  function recordStep(description) {
    const stepIndex = steps.push(description) - 1;
    if (stepIndex === faultIndex || (isFatal && stepIndex > faultIndex)) {
      throw new Error(`Injected fault at step ${stepIndex}`);
    }
  }

  const { execute } = platform.database;
  platform.database.execute = (sql, parameters) => {
    recordStep(sql);
    return execute(sql, parameters);
  };
  for (const target of targets.slice(1)) {
    for (const [name, method] of Object.entries(target)) {
      if (typeof method !== 'function' || name === 'getUri') continue;
      target[name] = async (...parameters) => {
        recordStep(name);
        return method(...parameters);
      };
    }
  }

  return {
    steps,
    remove() {
      targets.forEach((target, index) => Object.assign(target, originals[index]));
      // SQLite discards a killed process's open transaction when the file is opened again.
      if (isFatal && isInTransaction(platform.database)) platform.database.execute('ROLLBACK');
    },
  };
}

function isInTransaction(database) {
  try {
    database.execute('BEGIN');
  } catch {
    return true;
  }
  database.execute('ROLLBACK');
  return false;
}

/** Resolves to whether `action` throws or rejects. */
export async function isRejected(action) {
  try {
    await action();
    return false;
  } catch {
    return true;
  }
}
