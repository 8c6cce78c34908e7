import {execFileSync} from 'node:child_process';

import {getPythonPath, getServerEnvironment, SERVER_DIRECTORY} from './environment';

/** Runs `manage.py` with `args`. Throws if it fails. */
export function runManageCommand(args: string[], overrides: NodeJS.ProcessEnv = {}): void {
  execFileSync(getPythonPath(), ['manage.py', ...args], {
    cwd: SERVER_DIRECTORY,
    env: getServerEnvironment(overrides),
    encoding: 'utf8',
  });
}
