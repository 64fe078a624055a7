import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

// Libraries keep their browser code in *.web.js files.
const extensions = ['.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

// react-native-toast-message and Reanimated publish JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

// Reanimated needs its Babel plugin in browsers too, on our code and on its dependants.
const worklets: Plugin = {
  name: 'worklets',
  transform: {
    filter: { id: /\.[jt]sx?$/, code: /react-native-reanimated|['"]worklet['"]/ },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        babelrc: false,
        sourceMaps: true,
        parserOpts: { plugins: ['jsx', 'typescript'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  },
};

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [worklets],
  define: { global: 'globalThis', __DEV__: mode !== 'production' },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes, plugins: [worklets] } },
  build: { rolldownOptions: { moduleTypes }, chunkSizeWarningLimit: 4000 },
  server: { host: '127.0.0.1' },
}));
