import '@fontsource-variable/inter/index.css';
import '@mantine/core/styles.css';
import '@mantine/charts/styles.css';
import '@mantine/notifications/styles.css';
import './console.css';
import { notifyManager } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { App } from './App.jsx';
import { reportConsoleError } from './pages/account/reportConsoleError.js';
import { SessionProvider } from './session/SessionProvider.jsx';

window.addEventListener('error', ({ error }) => reportConsoleError(error));

// By default a button learns that it is busy only after a timer, and a double click gets in first.
notifyManager.setScheduler(queueMicrotask);

createRoot(document.getElementById('root')).render(
  <StrictMode>
    <SessionProvider>
      <App />
    </SessionProvider>
  </StrictMode>,
);
