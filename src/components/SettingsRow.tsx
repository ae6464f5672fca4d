import type { PropsWithChildren } from 'react';
import Animated from 'react-native-reanimated';
import type { IconName } from '@/design/icons';
import { createThemedStyles } from '@/design/theme';
import { MOTION_DURATION_MS, radii, sizes, spacing } from '@/design/tokens';
import { Icon } from './Icon';
import { Column, Row } from './layout';
import { Chevron } from './ListRow';
import { Subtitle } from './Subtitle';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowContentProps {
  icon: IconName;
  label: string;
  description?: string;
  isDestructive?: boolean;
}

const SWITCH_THUMB_TRAVEL = 20;

function RowContent({ icon, label, description, isDestructive, children }: PropsWithChildren<RowContentProps>) {
  const styles = useStyles();
  const color = isDestructive ? 'dangerText' : 'text';
  return (
    <Row gap="md">
      <Icon name={icon} color={color} />
      <Row isFlexible gap="xs" style={styles.body}>
        <Column isFlexible>
          <Text color={color}>{label}</Text>
          <Subtitle>{description}</Subtitle>
        </Column>
        {children}
      </Row>
    </Row>
  );
}

export function SettingsRow({ value, onPress, ...content }: RowContentProps & { value?: string; onPress: () => void }) {
  const styles = useStyles();
  return (
    <Touchable onPress={() => onPress()}>
      <RowContent {...content}>
        <Text variant="small" color="textSecondary" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
        <Chevron />
      </RowContent>
    </Touchable>
  );
}

/** A row that acts at once, so it has no chevron. */
export function ActionRow({ onPress, ...content }: RowContentProps & { onPress: () => void }) {
  return (
    <Touchable onPress={() => onPress()}>
      <RowContent {...content} />
    </Touchable>
  );
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so that it is one large target with one label. */
export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <Touchable role="switch" aria-label={content.label} aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <RowContent {...content}>
        <Row style={[styles.track, isOn && styles.activeTrack]}>
          <Animated.View
            style={[
              styles.thumb,
              {
                transform: [{ translateX: isOn ? SWITCH_THUMB_TRAVEL : 0 }],
                transitionProperty: 'transform',
                transitionDuration: MOTION_DURATION_MS,
              },
            ]}
          />
        </Row>
      </RowContent>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  body: { minHeight: sizes.settingsRow, paddingVertical: spacing.xs, borderBottomWidth: 1, borderColor: colors.border },
  value: { maxWidth: '45%', textAlign: 'right' },
  track: { width: 50, padding: 2, borderRadius: radii.pill, backgroundColor: colors.borderStrong },
  activeTrack: { backgroundColor: colors.brand },
  thumb: { width: 26, height: 26, borderRadius: radii.pill, backgroundColor: colors.textOnFill },
}));
