import { NavLink } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import type { IconType } from 'react-icons';
import {
  IoBulbOutline,
  IoCalendarOutline,
  IoFlagOutline,
  IoKeyOutline,
  IoLocationOutline,
  IoPeopleOutline,
  IoTimeOutline,
} from 'react-icons/io5';
import { NavLink as RouterLink } from 'react-router';
import { getQueueCounts, type AssignedPlace } from '../api/generated';
import { Tag } from '../components/Tag.tsx';
import { CATEGORY_STYLES } from '../design/categories.ts';

const COUNT_REFRESH_INTERVAL_MS = 60_000;

interface NavigationLinkProps {
  path: string;
  label: string;
  icon: IconType;
  count?: number;
}

function NavigationLink({ path, label, icon: Icon, count }: NavigationLinkProps) {
  return (
    <NavLink
      component={RouterLink}
      to={path}
      label={label}
      flex="none"
      leftSection={<Icon aria-hidden size={20} />}
      rightSection={count ? <Tag tone="brand" label={count} /> : undefined}
    />
  );
}

export function ModeratorLinks() {
  const { data: counts } = useQuery({
    queryKey: ['getQueueCounts'],
    queryFn: () => getQueueCounts(),
    refetchInterval: COUNT_REFRESH_INTERVAL_MS,
  });
  return (
    <>
      <NavigationLink path="/reports" label="Reports" icon={IoFlagOutline} count={counts?.openReportCount} />
      <NavigationLink path="/members" label="Members" icon={IoPeopleOutline} />
      <NavigationLink path="/events" label="Events" icon={IoCalendarOutline} />
      <NavigationLink
        path="/suggestions"
        label="Suggestions"
        icon={IoBulbOutline}
        count={counts?.pendingSuggestionCount}
      />
      <NavigationLink path="/places" label="Places" icon={IoLocationOutline} />
      <NavigationLink path="/staff" label="Staff" icon={IoKeyOutline} />
      <NavigationLink path="/audit-log" label="Audit log" icon={IoTimeOutline} />
    </>
  );
}

export function PartnerLinks({ places }: { places: AssignedPlace[] }) {
  return places.map(({ id, name, category }) => (
    <NavigationLink key={id} path={`/venues/${id}`} label={name} icon={CATEGORY_STYLES[category].icon} />
  ));
}
