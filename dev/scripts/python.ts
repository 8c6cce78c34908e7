import {execFileSync} from 'node:child_process';

import {getPythonPath, getServerEnvironment, SERVER_DIRECTORY} from './environment';

/** Runs `manage.py` with `args` and returns its standard output. Throws if it fails. */
export function runManageCommand(args: string[], overrides: NodeJS.ProcessEnv = {}): string {
  return execFileSync(getPythonPath(), ['manage.py', ...args], {
    cwd: SERVER_DIRECTORY,
    env: getServerEnvironment(overrides),
    encoding: 'utf8',
  });
}
