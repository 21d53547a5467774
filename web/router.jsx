import { createBrowserRouter } from 'react-router';
import { AdminLayout } from './layouts/AdminLayout.jsx';
import { GuestLayout } from './layouts/GuestLayout.jsx';
import { OrganisationPage } from './pages/account/OrganisationPage.jsx';
import { RegisterPage } from './pages/account/RegisterPage.jsx';
import { ResetPasswordPage } from './pages/account/ResetPasswordPage.jsx';
import { SignInPage } from './pages/account/SignInPage.jsx';
import { SignInReturnPage } from './pages/account/SignInReturnPage.jsx';
import { DatabasePage } from './pages/databases/DatabasePage.jsx';
import { DatabasesPage } from './pages/databases/DatabasesPage.jsx';
import { DeveloperPage } from './pages/developer/DeveloperPage.jsx';
import { ErrorPage, NotFoundPage } from './pages/ErrorPage.jsx';
import { OverviewPage } from './pages/overview/OverviewPage.jsx';
import { PlanPage } from './pages/plan/PlanPage.jsx';
import { ReportsPage } from './pages/reports/ReportsPage.jsx';
import { PicturePage } from './pages/scans/PicturePage.jsx';
import { ScansPage } from './pages/scans/ScansPage.jsx';
import { EditServicePage } from './pages/services/EditServicePage.jsx';
import { GalleryPage } from './pages/services/GalleryPage.jsx';
import { NewServicePage } from './pages/services/NewServicePage.jsx';
import { ServicesPage } from './pages/services/ServicesPage.jsx';
import { UsersPage } from './pages/users/UsersPage.jsx';

/* Every page comes with the first load, so each still opens offline or after the server's upgrade. */

const guestPages = [
  { path: 'sign-in', Component: SignInPage },
  { path: 'sign-in/return', Component: SignInReturnPage },
  { path: 'register', Component: RegisterPage },
  { path: 'reset-password', Component: ResetPasswordPage },
];

const adminPages = [
  { path: '', Component: OverviewPage },
  { path: 'reports/:serviceId?', Component: ReportsPage },
  { path: 'scans', Component: ScansPage },
  { path: 'pictures/:ownerId/:questionId', Component: PicturePage },
  { path: 'services', Component: ServicesPage },
  { path: 'services/new', Component: GalleryPage },
  { path: 'services/new/:use', Component: NewServicePage },
  { path: 'services/:id', Component: EditServicePage },
  { path: 'databases', Component: DatabasesPage },
  { path: 'databases/:id', Component: DatabasePage },
  { path: 'users', Component: UsersPage },
  { path: 'developer', Component: DeveloperPage },
  { path: 'plan', Component: PlanPage },
  { path: 'organisation', Component: OrganisationPage },
  { path: '*', Component: NotFoundPage },
];

const routes = [
  {
    ErrorBoundary: ErrorPage,
    children: [
      { Component: GuestLayout, children: guestPages },
      { path: '/', Component: AdminLayout, children: adminPages },
    ],
  },
];

export const router = createBrowserRouter(routes, { basename: '/console' });
