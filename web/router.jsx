import { createBrowserRouter } from 'react-router';
import { LoadingState } from './components/States.jsx';
import { GuestLayout } from './layouts/GuestLayout.jsx';
import { ErrorPage, NotFoundPage } from './pages/ErrorPage.jsx';

/** A route whose module, which exports one component, is loaded on the first visit. */
function page(path, load) {
  return { path, lazy: { Component: async () => Object.values(await load())[0] } };
}

const guestPages = [
  page('sign-in', () => import('./pages/account/SignInPage.jsx')),
  page('sign-in/return', () => import('./pages/account/SignInReturnPage.jsx')),
  page('register', () => import('./pages/account/RegisterPage.jsx')),
  page('reset-password', () => import('./pages/account/ResetPasswordPage.jsx')),
];

const adminPages = [
  page('', () => import('./pages/overview/OverviewPage.jsx')),
  page('reports/:serviceId?', () => import('./pages/reports/ReportsPage.jsx')),
  page('organisation', () => import('./pages/account/OrganisationPage.jsx')),
  { path: '*', Component: NotFoundPage },
];

const routes = [
  {
    ErrorBoundary: ErrorPage,
    HydrateFallback: LoadingState,
    children: [
      { Component: GuestLayout, children: guestPages },
      { ...page('/', () => import('./layouts/AdminLayout.jsx')), children: adminPages },
    ],
  },
];

export const router = createBrowserRouter(routes, { basename: '/console' });
