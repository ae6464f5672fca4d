import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/design/icons';
import { createThemedStyles } from '@/design/theme';
import { radii, spacing } from '@/design/tokens';
import { Button, type ButtonProps } from './Button';
import { CategoryPin } from './CategoryPin';
import { Halo } from './Halo';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './layout';
import { Text } from './Text';

const DECORATIVE_PINS = [
  { category: 'cafe', size: 36, position: { left: 10, top: 34 } },
  { category: 'park', size: 32, position: { right: 8, top: 54 } },
  { category: 'concert', size: 36, position: { right: 34, bottom: 10 } },
] as const;

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** The next step. */
  action?: ButtonProps;
  /** For a section or a sheet, rather than a whole screen. */
  isCompact?: boolean;
}

interface IllustratedProps extends Omit<EmptyStateProps, 'icon'> {
  /** The icon of the standard illustration, or an illustration that replaces it. */
  icon: IconName | ReactElement;
}

function Illustration({ icon, isCompact }: Pick<IllustratedProps, 'icon' | 'isCompact'>) {
  const styles = useStyles();
  if (typeof icon !== 'string') return icon;
  if (isCompact) return <IconTile icon={icon} tone="brand" size={52} />;
  return (
    <Halo>
      <Column align="center" justify="center" style={styles.tile}>
        <Icon name={icon} size={38} color="brandText" />
      </Column>
      {DECORATIVE_PINS.map(({ category, size, position }) => (
        <View key={category} style={[styles.pin, position]}>
          <CategoryPin category={category} size={size} />
        </View>
      ))}
    </Halo>
  );
}

export function EmptyState({ icon, title, message, action, isCompact, children }: PropsWithChildren<IllustratedProps>) {
  const styles = useStyles();
  return (
    <Column gap={isCompact ? 'md' : 'lg'} justify="center" style={styles.container}>
      <Column align="center">
        <Illustration icon={icon} isCompact={isCompact} />
      </Column>
      <Column gap={isCompact ? 'xxs' : 'xs'}>
        <Text role="heading" variant={isCompact ? 'section' : 'heading'} align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      {action && <Button isCompact={isCompact} style={isCompact && styles.compactAction} {...action} />}
      {children}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flexGrow: 1, alignSelf: 'center', width: '100%', maxWidth: 346, padding: spacing.lg },
  tile: { width: 80, height: 80, borderRadius: radii.xxl, backgroundColor: colors.surface },
  compactAction: { alignSelf: 'center', minWidth: 160, maxWidth: '100%' },
  pin: { position: 'absolute' },
}));
