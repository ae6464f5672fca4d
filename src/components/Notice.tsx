import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TONES, type Tone } from '@/design/colors';
import type { IconName } from '@/design/icons';
import { useTheme } from '@/design/theme';
import { radii, spacing } from '@/design/tokens';
import { Icon } from './Icon';
import { Column } from './layout';
import { ListRow } from './ListRow';

interface NoticeProps {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
  onPress?: () => void;
}

/** A tinted panel for an offer, a safety prompt or a status. */
export function Notice({ icon, tone, ...row }: NoticeProps) {
  const { colors } = useTheme();
  const { text, surface } = TONES[tone];
  return (
    <Column style={[styles.panel, { backgroundColor: colors[surface] }]}>
      <ListRow leading={<Icon name={icon} size={22} color={text} />} {...row} />
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: radii.lg },
});
