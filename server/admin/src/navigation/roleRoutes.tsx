import { IoStorefront } from 'react-icons/io5';
import { Navigate, Outlet, useOutletContext, useParams } from 'react-router';
import type { StaffAccount } from '../api/generated';
import { EmptyState } from '../components/EmptyState.tsx';
import { VenuePage } from '../features/venues/VenuePage.tsx';

export function HomeRoute() {
  const { role, places } = useOutletContext<StaffAccount>();
  if (role === 'moderator') return <Navigate replace to="/reports" />;
  if (places[0]) return <Navigate replace to={`/venues/${places[0].id}`} />;
  return (
    <EmptyState
      icon={IoStorefront}
      title="No places yet"
      message="Ask your contact at Samespot to connect your venue. You can then publish offers here."
    />
  );
}

export function ModeratorRoute() {
  const { role } = useOutletContext<StaffAccount>();
  return role === 'moderator' ? <Outlet /> : <Navigate replace to="/" />;
}

export function VenueRoute() {
  const params = useParams();
  const place = useOutletContext<StaffAccount>().places.find(({ id }) => id === params.id);
  return place ? <VenuePage key={place.id} place={place} /> : <Navigate replace to="/" />;
}
