import {spawnSync} from 'node:child_process';
import path from 'node:path';

import {getPythonPath, getSetting, PrerequisiteError} from './environment';

export function runDatabaseCommand(
  command: 'create' | 'drop',
  databaseUrl: string = getSetting('DATABASE_URL'),
): void {
  const result = spawnSync(getPythonPath(), [path.join(__dirname, 'database.py'), command], {
    env: {...process.env, DATABASE_URL: databaseUrl},
    encoding: 'utf8',
  });
  if (result.status !== 0) {
    throw new PrerequisiteError(result.stderr.trim());
  }
}

/** Returns DATABASE_URL with `_suffix` appended to the database name. */
export function getScratchDatabaseUrl(suffix: string): string {
  const url = new URL(getSetting('DATABASE_URL'));
  url.pathname += `_${suffix}`;
  return url.href;
}
