import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/office/',
  plugins: [react()],
  // The server's content policy allows no inlined font.
  build: { assetsInlineLimit: 0, chunkSizeWarningLimit: 1000 },
  server: { proxy: { '^/(?!office)': `http://127.0.0.1:${process.env.PORT ?? 4400}` } },
});
