import { SimpleGrid, Stack, Text } from '@mantine/core';
import { IconTile } from '../../components/IconTile.tsx';
import { CATEGORY_STYLES } from '../../design/categories.ts';
import classes from './BrandPanel.module.css';

export function BrandPanel() {
  return (
    <Stack className={classes.panel} visibleFrom="md" flex={1} align="center" justify="center" gap={80} bdrs="xl">
      <SimpleGrid className={classes.tiles} cols={3}>
        {Object.values(CATEGORY_STYLES).map(({ label, icon, color }) => (
          <IconTile key={label} icon={icon} size={76} c={color} bg="white" />
        ))}
      </SimpleGrid>
      <Text c="white" fz={34} fw={800} lh={1.15} lts="-0.025em" ta="center">
        Pick a place.
        <br />
        Meet who's going.
      </Text>
    </Stack>
  );
}
