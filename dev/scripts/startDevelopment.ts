/** Starts everything that development needs. With --reset, recreates the database first. */
import {mkdirSync} from 'node:fs';

import {isDemoDataLoaded, loadDemoData} from '../demo/loadDemoData';
import {runDatabaseCommand} from './database';
import {
  getServerEnvironment,
  getSetting,
  OUTPUT_DIRECTORY,
  PrerequisiteError,
  PROJECT_DIRECTORY,
  runScript,
  SERVER_DIRECTORY,
} from './environment';
import {startMailInbox} from './mailInbox';
import {getConfiguredPort, waitUntilHealthy} from './ports';
import {getPreviewConfig} from './previewConfig';
import {runManageCommand} from './python';

const MIN_NODE_VERSION = 24;

/** Starts the child processes. When one of them ends, so do the others and this script. */
async function startProcesses(serverPort: number, metroPort: number): Promise<void> {
  const {concurrently} = await import('concurrently');
  const serverOptions = {cwd: SERVER_DIRECTORY, env: getServerEnvironment()};
  const uvicorn = `.venv/bin/python -m uvicorn config.asgi:application --reload --log-level warning`;
  const celery = '.venv/bin/python -m celery --quiet --app config';
  const commands = [
    {
      name: 'server',
      command: `${uvicorn} --host ${getSetting('SERVER_HOST')} --port ${serverPort}`,
      ...serverOptions,
    },
    {
      name: 'metro',
      command: `react-native start --no-interactive --port ${metroPort}`,
      cwd: PROJECT_DIRECTORY,
    },
  ];
  if (getSetting('REDIS_URL')) {
    commands.push(
      {name: 'worker', command: `${celery} worker --concurrency 2`, ...serverOptions},
      {
        name: 'beat',
        command: `${celery} beat --schedule ../.output/beat-schedule`,
        ...serverOptions,
      },
    );
  }
  const processes = concurrently(commands, {killOthersOn: ['failure', 'success']});
  processes.result.then(
    () => process.exit(),
    () => process.exit(1),
  );
}

runScript(async () => {
  if (parseInt(process.versions.node, 10) < MIN_NODE_VERSION) {
    throw new PrerequisiteError(
      `Node ${MIN_NODE_VERSION} or newer is required, but this is ${process.version}.`,
    );
  }
  const serverPort = await getConfiguredPort('SERVER_PORT');
  const metroPort = await getConfiguredPort('METRO_PORT');
  const previewPort = await getConfiguredPort('PREVIEW_PORT');
  const smtpPort = await getConfiguredPort('SMTP_PORT');
  const inboxPort = await getConfiguredPort('INBOX_PORT');

  if (process.argv.includes('--reset')) {
    runDatabaseCommand('drop');
  }
  runDatabaseCommand('create');
  runManageCommand(['migrate']);
  mkdirSync(OUTPUT_DIRECTORY, {recursive: true});

  const inbox = await startMailInbox({smtpPort, inboxPort});
  const urls = {apiUrl: `http://127.0.0.1:${serverPort}`, inboxUrl: inbox.url};
  const vite = await import('vite');
  const preview = await vite.createServer(getPreviewConfig({port: previewPort, ...urls}));
  await startProcesses(serverPort, metroPort);
  try {
    await waitUntilHealthy(urls.apiUrl);
    await preview.listen();
    if (!(await isDemoDataLoaded(urls))) {
      console.log('Loading the demo business…');
      await loadDemoData(urls);
    }
    console.log(`\nFillrun is ready: http://127.0.0.1:${previewPort}\n`);
  } catch (error) {
    console.error(error);
    process.exitCode = 1;
    // concurrently passes the signal on to the child processes.
    process.kill(process.pid, 'SIGINT');
  }
});
