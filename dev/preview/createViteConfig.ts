import { readFileSync } from 'node:fs';
import path from 'node:path';
import react, { type BabelOptions } from '@vitejs/plugin-react';
import {
  createLogger,
  type InlineConfig,
  type Logger,
  type ProxyOptions,
} from 'vite';
import {
  API_PATH,
  OFFLINE_COOKIE,
  SOCKET_TOKEN_PARAMETER,
} from './proxyProtocol';

/** `.web.*` comes first to select the libraries' own browser files. */
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
/** Its worklets need the Babel plugin, which skips pre-bundled code and node_modules by default. */
const WORKLET_PACKAGE = 'react-native-reorderable-list';

function createApiProxy(apiUrl: string): ProxyOptions {
  return {
    target: apiUrl,
    ws: true,
    rewrite: requestPath => requestPath.slice(API_PATH.length),
    bypass(request) {
      if (request.headers.cookie?.includes(OFFLINE_COOKIE)) {
        request.socket.destroy();
        return false;
      }
    },
    configure(proxy) {
      proxy.on('proxyReqWs', request => {
        const url = new URL(request.path, apiUrl);
        const token = url.searchParams.get(SOCKET_TOKEN_PARAMETER);
        url.searchParams.delete(SOCKET_TOKEN_PARAMETER);
        request.path = url.pathname + url.search;
        request.setHeader('Authorization', `Bearer ${token}`);
      });
    },
  };
}

/** Omits the socket errors that each page reload causes. */
function createErrorLogger(): Logger {
  const logger = createLogger('error');
  return {
    ...logger,
    error(message, options) {
      if (!message.includes('ws proxy')) {
        logger.error(message, options);
      }
    },
  };
}

/** Babel is slow, so it runs only on the files that can contain worklets. */
function getBabelOptions(moduleId: string): BabelOptions {
  const [filePath] = moduleId.split('?');
  const mayHaveWorklets = /reanimated|worklet/.test(
    readFileSync(filePath, 'utf8'),
  );
  return { plugins: mayHaveWorklets ? ['react-native-worklets/plugin'] : [] };
}

/** `port` 0 selects a free port. */
export function createViteConfig(apiUrl: string, port: number): InlineConfig {
  const serverOptions = {
    host: '127.0.0.1',
    port,
    strictPort: true,
    proxy: { [`${API_PATH}/`]: createApiProxy(apiUrl) },
  };
  return {
    configFile: false,
    root: __dirname,
    cacheDir: path.join(__dirname, '../../node_modules/.vite'),
    logLevel: 'error',
    customLogger: createErrorLogger(),
    plugins: [
      react({
        babel: getBabelOptions,
        exclude: new RegExp(`/node_modules/(?!${WORKLET_PACKAGE}/)`),
      }),
    ],
    define: { __DEV__: 'false', global: 'globalThis', 'process.env': '{}' },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      exclude: [WORKLET_PACKAGE],
      esbuildOptions: {
        resolveExtensions: EXTENSIONS,
        loader: { '.js': 'jsx' },
      },
    },
    // The build is served on loopback, so its duration matters and its size does not.
    build: {
      target: 'esnext',
      minify: false,
      reportCompressedSize: false,
      rollupOptions: { treeshake: false },
    },
    server: serverOptions,
    preview: serverOptions,
  };
}
