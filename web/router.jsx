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
  page('scans', () => import('./pages/scans/ScansPage.jsx')),
  page('services', () => import('./pages/services/ServicesPage.jsx')),
  page('services/new', () => import('./pages/services/GalleryPage.jsx')),
  page('services/new/:use', () => import('./pages/services/NewServicePage.jsx')),
  page('services/:id', () => import('./pages/services/EditServicePage.jsx')),
  page('databases', () => import('./pages/databases/DatabasesPage.jsx')),
  page('databases/:id', () => import('./pages/databases/DatabasePage.jsx')),
  page('users', () => import('./pages/users/UsersPage.jsx')),
  page('developer', () => import('./pages/developer/DeveloperPage.jsx')),
  page('plan', () => import('./pages/plan/PlanPage.jsx')),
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
