import { transformAsync } from '@babel/core';
import { join } from 'node:path';
import { defineConfig, type Plugin } from 'vite';

const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const APP_WORKLET_FILES = /\/src\/components\/.*\.tsx$/;
const LIBRARY_WORKLET_FILES =
  /node_modules\/(@gorhom\/bottom-sheet|react-native-(reanimated|gesture-handler))\/.*\.js$/;
const PAGES = ['index.html', 'phone.html', 'sandbox.html'];

/** Runs Reanimated's Babel plugin, which Metro runs for the phone, on the files that match `pattern`. */
function createWorkletsPlugin(pattern: RegExp): Plugin {
  return {
    name: 'worklets',
    async transform(source, id) {
      const filename = id.replace(/\?.*/, '');
      if (!pattern.test(filename) || !/worklet|reanimated/i.test(source + filename)) return null;
      const result = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        plugins: ['react-native-worklets/plugin'],
        parserOpts: { plugins: ['jsx'] },
      });
      return { code: result?.code ?? source, map: null };
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
  define: { __DEV__: String(mode !== 'production'), global: 'globalThis' },
  plugins: [
    createWorkletsPlugin(APP_WORKLET_FILES),
    { ...createWorkletsPlugin(LIBRARY_WORKLET_FILES), apply: 'build' },
  ],
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions: EXTENSIONS },
      plugins: [createWorkletsPlugin(LIBRARY_WORKLET_FILES)],
    },
  },
  build: {
    chunkSizeWarningLimit: 4_000,
    rolldownOptions: { input: PAGES.map(page => join(import.meta.dirname, page)) },
  },
}));
