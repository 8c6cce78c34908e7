import path from 'node:path';

import type {InlineConfig} from 'vite';

import {PROJECT_DIRECTORY} from './environment';

/** Serves the API and the mail inbox on the preview's own origin, so the server needs no CORS. */
export function getPreviewConfig(options: {
  port: number;
  apiUrl: string;
  inboxUrl: string;
}): InlineConfig {
  const server = {
    host: '127.0.0.1',
    port: options.port,
    strictPort: true,
    proxy: {
      '/api/': {
        target: options.apiUrl,
        ws: true,
        rewrite: (url: string) => url.replace('/api', ''),
      },
      '/inbox': {target: new URL(options.inboxUrl).origin, ws: true},
    },
  };
  return {
    configFile: path.join(PROJECT_DIRECTORY, 'dev/vite.config.mts'),
    logLevel: 'error',
    server,
    preview: server,
  };
}
