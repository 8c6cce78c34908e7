/** Runs the server's Python interpreter in server/ with the development settings. */
import {spawnSync} from 'node:child_process';

import {runDatabaseCommand} from './database';
import {getPythonPath, getServerEnvironment, runScript, SERVER_DIRECTORY} from './environment';

runScript(async () => {
  runDatabaseCommand('create');
  const result = spawnSync(getPythonPath(), process.argv.slice(2), {
    cwd: SERVER_DIRECTORY,
    env: getServerEnvironment(),
    stdio: 'inherit',
  });
  process.exitCode = result.status ?? 1;
});
