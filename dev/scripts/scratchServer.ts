/** A real server with a database, mail inbox and ports of its own, for tests and benchmarks. */
import {type ChildProcess, spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {getScratchDatabaseUrl, runDatabaseCommand} from './database';
import {getPythonPath, getServerEnvironment, SERVER_DIRECTORY} from './environment';
import {startMailInbox} from './mailInbox';
import {findFreePort, waitUntilHealthy} from './ports';
import {runManageCommand} from './python';

export interface ScratchServer {
  apiUrl: string;
  inboxUrl: string;
  /** Kills the web process with SIGKILL and starts another on the same port. */
  restartProcess(): Promise<void>;
  /** Stops every process and removes the database and the stored photos. */
  dispose(): Promise<void>;
}

async function startWebProcess(port: number, overrides: NodeJS.ProcessEnv): Promise<ChildProcess> {
  const webProcess = spawn(
    getPythonPath(),
    ['-m', 'uvicorn', 'config.asgi:application', `--port=${port}`, '--log-level=error'],
    {cwd: SERVER_DIRECTORY, env: getServerEnvironment(overrides), stdio: 'inherit'},
  );
  await waitUntilHealthy(`http://127.0.0.1:${port}`);
  return webProcess;
}

async function killProcess(childProcess: ChildProcess): Promise<void> {
  if (childProcess.kill('SIGKILL')) {
    await once(childProcess, 'exit');
  }
}

export async function startScratchServer(name: string): Promise<ScratchServer> {
  const databaseUrl = getScratchDatabaseUrl(name);
  runDatabaseCommand('drop', databaseUrl);
  runDatabaseCommand('create', databaseUrl);
  runManageCommand(['migrate'], {DATABASE_URL: databaseUrl});

  const [smtpPort, inboxPort] = await Promise.all([findFreePort(), findFreePort()]);
  const inbox = await startMailInbox({smtpPort, inboxPort});
  const port = await findFreePort();
  const apiUrl = `http://127.0.0.1:${port}`;
  const mediaDirectory = mkdtempSync(path.join(tmpdir(), 'fillrun-media-'));
  const environment = {
    DATABASE_URL: databaseUrl,
    EMAIL_URL: `smtp://127.0.0.1:${smtpPort}`,
    MEDIA_ROOT: mediaDirectory,
    PUBLIC_URL: apiUrl,
    REDIS_URL: '',
  };
  let webProcess = await startWebProcess(port, environment);

  return {
    apiUrl,
    inboxUrl: inbox.url,
    async restartProcess() {
      await killProcess(webProcess);
      webProcess = await startWebProcess(port, environment);
    },
    async dispose() {
      await killProcess(webProcess);
      await inbox.stop();
      runDatabaseCommand('drop', databaseUrl);
      rmSync(mediaDirectory, {recursive: true});
    },
  };
}
