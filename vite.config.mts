import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// '.web.js' selects the libraries' own browser builds; the app has no such file.
const extensions = ['.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

export default defineConfig(({ mode }) => ({
  root: 'dev',
  plugins: [react()],
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  define: { global: 'globalThis', __DEV__: JSON.stringify(mode !== 'production') },
  build: { outDir: '../build/preview', emptyOutDir: true, chunkSizeWarningLimit: 5000 },
}));
