import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import type { ProfileSummary } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { Column } from '@/components/layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { sizes, spacing } from '@/design/tokens';

/** Indents a received message in a group, and shows `sender` beside it. */
export function SenderFrame({ sender, children }: PropsWithChildren<{ sender: ProfileSummary | null }>) {
  const navigation = useNavigation();
  return (
    <Column style={styles.frame}>
      {sender && (
        <>
          <Touchable
            aria-label={`${sender.firstName}, view profile`}
            onPress={() => navigation.navigate('Person', { profileId: sender.id })}
            style={styles.avatar}
          >
            <Avatar photo={sender.photo} size={sizes.touchTarget - spacing.xs} />
          </Touchable>
          <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.name}>
            {sender.firstName}
          </Text>
        </>
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { paddingLeft: sizes.touchTarget },
  avatar: { position: 'absolute', left: 0, top: spacing.lg, width: sizes.touchTarget, height: sizes.touchTarget },
  name: { paddingLeft: spacing.md, paddingBottom: 2 },
});
