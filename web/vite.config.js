import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  root: import.meta.dirname,
  base: '/console/',
  plugins: [react()],
  build: {
    // The console is one file on purpose: see router.jsx.
    chunkSizeWarningLimit: 2500,
    // For reading the places that diagnostics name.
    sourcemap: 'hidden',
  },
});
