import path from 'node:path';

import babel from '@rolldown/plugin-babel';
import react from '@vitejs/plugin-react';
import {createLogger, defineConfig, type Logger} from 'vite';

// Libraries ship their browser implementations as .web files. The app has none.
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const MODULE_TYPES = {'.js': 'jsx'} as const;
// In a browser, worklets are plain functions. Only these hooks need the plugin, for their closures.
const ANIMATION_HOOK_CALL =
  /\buse(Animated(Props|Reaction|ScrollHandler|Style)|DerivedValue|\w+Gesture)\(/;
// A page that closes or reloads resets its live socket, which the proxy reports as an error.
const SOCKET_RESET_MESSAGE = /ws proxy (socket )?error.*\b(ECONNRESET|EPIPE)\b/s;

function createWorkletsPlugin(): ReturnType<typeof babel> {
  return babel({
    include: [
      /^(?!.*node_modules).*\.tsx?$/,
      /node_modules\/react-native-(gesture-handler|keyboard-controller|reanimated|sortables|worklets)\/.*\.[jt]sx?$/,
    ],
    exclude: [],
    parserOpts: {plugins: ['jsx']},
    presets: [
      {
        preset: {plugins: ['react-native-worklets/plugin']},
        rolldown: {filter: {code: ANIMATION_HOOK_CALL}},
      },
    ],
  });
}

function createErrorLogger(): Logger {
  const logger = createLogger('error');
  const logError = logger.error;
  logger.error = (message, options) => {
    if (!SOCKET_RESET_MESSAGE.test(message)) {
      logError(message, options);
    }
  };
  return logger;
}

export default defineConfig(({mode}) => {
  const define = {__DEV__: String(mode === 'development'), global: 'globalThis'};
  return {
    root: import.meta.dirname,
    customLogger: createErrorLogger(),
    plugins: [react(), createWorkletsPlugin()],
    define,
    resolve: {alias: {'react-native': 'react-native-web'}, extensions: EXTENSIONS},
    optimizeDeps: {
      rolldownOptions: {
        plugins: [createWorkletsPlugin()],
        moduleTypes: MODULE_TYPES,
        resolve: {extensions: EXTENSIONS},
        transform: {define},
      },
    },
    build: {
      outDir: '../.output/preview',
      emptyOutDir: true,
      minify: false,
      rolldownOptions: {
        input: path.join(import.meta.dirname, 'phone.html'),
        moduleTypes: MODULE_TYPES,
      },
    },
  };
});
