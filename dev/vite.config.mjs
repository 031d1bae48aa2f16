import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { createPdfPlugin } from './server/createPdfPlugin.mjs';

// `.web.js` selects the libraries' own web builds. The app has no such file.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.jsx', '.json'];

// Some React Native libraries publish JSX in `.js` files.
const MODULE_TYPES = { '.js': 'jsx' };

// Servers that share a dependency cache delete each other's chunks.
const cachePerPortPlugin = {
  name: 'oriai-cache-per-port',
  config: ({ server }) => ({
    cacheDir: `../node_modules/.vite/${server.port}`,
  }),
};

export default defineConfig(({ mode }) => ({
  root: fileURLToPath(new URL('.', import.meta.url)),
  plugins: [react(), createPdfPlugin(), cachePerPortPlugin],
  define: { global: 'globalThis', __DEV__: mode !== 'production' },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions: EXTENSIONS,
    // The default adds `jsnext:main`, which loads a second moment without locales.
    mainFields: ['browser', 'module'],
  },
  optimizeDeps: {
    // These load lazily, and Vite reloads the page when it finds a dependency late.
    include: [
      '@zip.js/zip.js',
      'papaparse',
      'pdf-lib',
      'pdfjs-dist/legacy/build/pdf.mjs',
    ],
    rolldownOptions: {
      resolve: { extensions: EXTENSIONS },
      moduleTypes: MODULE_TYPES,
    },
  },
  // An older target rewrites `light-dark()`, which breaks the shared variables.
  build: { target: 'esnext', rolldownOptions: { moduleTypes: MODULE_TYPES } },
  // Saving a file must not reload a page in the middle of a test.
  server: { port: 5173, hmr: mode !== 'test' },
}));
