import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/admin/',
  plugins: [react()],
  // Most of the one bundle is React and Mantine, which every page needs.
  build: { chunkSizeWarningLimit: 1000 },
});
