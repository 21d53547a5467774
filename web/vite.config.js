import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  root: import.meta.dirname,
  base: '/console/',
  plugins: [react()],
  // React, the router, Mantine and zod come to 870 kB, or 270 kB compressed, and every page needs them.
  build: { chunkSizeWarningLimit: 1000 },
});
