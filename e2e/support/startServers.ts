import {findFreePort} from '../../dev/scripts/ports';
import {getPreviewConfig} from '../../dev/scripts/previewConfig';
import {startScratchServer} from '../../dev/scripts/scratchServer';

/** Playwright's global setup: serves a build of the preview and the real server behind it. */
export default async function startServers(): Promise<() => Promise<void>> {
  const vite = await import('vite');
  const server = await startScratchServer('e2e');
  try {
    const port = await findFreePort();
    const config = getPreviewConfig({port, ...server});
    await vite.build(config);
    const preview = await vite.preview(config);

    process.env.E2E_PREVIEW_URL = `http://127.0.0.1:${port}`;
    process.env.E2E_API_URL = server.apiUrl;
    process.env.E2E_INBOX_URL = server.inboxUrl;
    return async () => {
      await preview.close();
      await server.dispose();
    };
  } catch (error) {
    await server.dispose();
    throw error;
  }
}
