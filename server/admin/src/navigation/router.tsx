import { createBrowserRouter } from 'react-router';
import { AuditLogPage } from '../features/audit/AuditLogPage.tsx';
import { EventPage } from '../features/events/EventPage.tsx';
import { EventsPage } from '../features/events/EventsPage.tsx';
import { MemberPage } from '../features/members/MemberPage.tsx';
import { MembersPage } from '../features/members/MembersPage.tsx';
import { PlacePage } from '../features/places/PlacePage.tsx';
import { PlacesPage } from '../features/places/PlacesPage.tsx';
import { ReportPage } from '../features/reports/ReportPage.tsx';
import { ReportsPage } from '../features/reports/ReportsPage.tsx';
import { StaffPage } from '../features/staff/StaffPage.tsx';
import { SuggestionsPage } from '../features/suggestions/SuggestionsPage.tsx';
import { RootLayout } from './RootLayout.tsx';
import { CrashPage, NotFoundPage } from './errorPages.tsx';
import { HomeRoute, ModeratorRoute, VenueRoute } from './roleRoutes.tsx';

const MODERATOR_ROUTES = [
  { path: 'reports', Component: ReportsPage },
  { path: 'reports/:id', Component: ReportPage },
  { path: 'members', Component: MembersPage },
  { path: 'members/:id', Component: MemberPage },
  { path: 'events', Component: EventsPage },
  { path: 'events/:id', Component: EventPage },
  { path: 'suggestions', Component: SuggestionsPage },
  { path: 'places', Component: PlacesPage },
  { path: 'places/:id', Component: PlacePage },
  { path: 'staff', Component: StaffPage },
  { path: 'audit-log', Component: AuditLogPage },
];

export const router = createBrowserRouter(
  [
    {
      Component: RootLayout,
      ErrorBoundary: CrashPage,
      children: [
        { index: true, Component: HomeRoute },
        { Component: ModeratorRoute, children: MODERATOR_ROUTES },
        { path: 'venues/:id', Component: VenueRoute },
        { path: '*', Component: NotFoundPage },
      ],
    },
  ],
  { basename: '/admin' },
);
