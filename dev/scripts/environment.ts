import {existsSync} from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');
export const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, '.output');

process.loadEnvFile(path.join(PROJECT_DIRECTORY, 'dev/defaults.env'));

/** An error that a script reports as one line, without a stack trace. */
export class PrerequisiteError extends Error {}

export function getSetting(name: string): string {
  const value = process.env[name];
  if (value === undefined) {
    throw new PrerequisiteError(
      `${name} is set neither in the environment nor in dev/defaults.env.`,
    );
  }
  return value;
}

export function getServerEnvironment(overrides: NodeJS.ProcessEnv = {}): NodeJS.ProcessEnv {
  return {
    PUBLIC_URL: `http://localhost:${getSetting('SERVER_PORT')}`,
    EMAIL_URL: `smtp://127.0.0.1:${getSetting('SMTP_PORT')}`,
    MEDIA_ROOT: path.join(OUTPUT_DIRECTORY, 'media'),
    ...process.env,
    ...overrides,
  };
}

export function getPythonPath(): string {
  const pythonPath = path.join(SERVER_DIRECTORY, '.venv/bin/python');
  if (!existsSync(pythonPath)) {
    throw new PrerequisiteError('server/.venv is missing. Run: poetry -C server install');
  }
  return pythonPath;
}

export function runScript(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof PrerequisiteError ? error.message : error);
    process.exit(1);
  });
}
