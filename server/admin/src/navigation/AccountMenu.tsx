import { Box, Group, Menu, Text, UnstyledButton, useMantineColorScheme } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { IoCheckmark, IoContrast, IoLogOutOutline, IoMoonOutline, IoSunnyOutline } from 'react-icons/io5';
import { getErrorMessage } from '../api/errors.ts';
import { deleteStaffSession, type StaffAccount } from '../api/generated';
import { clearSession } from '../api/queryClient.ts';
import { ignoreUnauthorizedError } from '../api/sessionQuery.ts';
import { IconTile } from '../components/IconTile.tsx';
import { showToast } from '../components/showToast.ts';
import { ROLE_ICONS, ROLE_LABELS } from '../features/staff/roles.ts';

const APPEARANCES = [
  { scheme: 'auto', label: 'System', icon: IoContrast },
  { scheme: 'light', label: 'Light', icon: IoSunnyOutline },
  { scheme: 'dark', label: 'Dark', icon: IoMoonOutline },
] as const;

export function AccountMenu({ staff }: { staff: StaffAccount }) {
  const { colorScheme, setColorScheme } = useMantineColorScheme();
  const signOut = useMutation({
    mutationFn: () => deleteStaffSession().catch(ignoreUnauthorizedError),
    onSuccess: clearSession,
    onError: (error) => showToast(getErrorMessage(error), 'danger'),
  });

  return (
    <Menu position="bottom-end" width={220} shadow="md">
      <Menu.Target>
        <UnstyledButton aria-label={`Account: ${staff.email}`} ml="auto" bdrs="md">
          <Group gap={10} wrap="nowrap">
            <Box visibleFrom="xs" ta="end" maw={280}>
              <Text size="sm" fw={700} truncate>
                {staff.email}
              </Text>
              <Text size="xs" c="dimmed">
                {ROLE_LABELS[staff.role]}
              </Text>
            </Box>
            <IconTile size={44} {...ROLE_ICONS[staff.role]} />
          </Group>
        </UnstyledButton>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Label>Appearance</Menu.Label>
        {APPEARANCES.map(({ scheme, label, icon: Icon }) => (
          <Menu.Item
            key={scheme}
            leftSection={<Icon aria-hidden size={18} />}
            rightSection={scheme === colorScheme && <IoCheckmark role="img" aria-label="Selected" size={18} />}
            onClick={() => setColorScheme(scheme)}
          >
            {label}
          </Menu.Item>
        ))}
        <Menu.Divider />
        <Menu.Item leftSection={<IoLogOutOutline aria-hidden size={18} />} onClick={() => signOut.mutate()}>
          Sign out
        </Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
}
