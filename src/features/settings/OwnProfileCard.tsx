import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import type { OwnProfile } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/Text';
import { sizes } from '@/design/tokens';
import { formatNameAndAge } from '@/features/profiles/profileLabels';
import { ProfileTags } from '@/features/profiles/ProfileTags';

export function OwnProfileCard({ profile }: { profile: OwnProfile }) {
  const navigation = useNavigation();
  return (
    <Card>
      <Row gap="md">
        <Avatar photo={profile.photo} size={80} />
        <Column isFlexible gap="xxs">
          <Text variant="heading">{formatNameAndAge(profile)}</Text>
          <ProfileTags profile={profile} />
        </Column>
      </Row>
      <Row gap="xs" align="stretch">
        <Button
          label="Preview"
          variant="secondary"
          onPress={() => navigation.navigate('ProfilePreview')}
          style={styles.button}
        />
        <Button
          label="Edit profile"
          variant="soft"
          onPress={() => navigation.navigate('EditProfile')}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flex: 1, minHeight: sizes.touchTarget } });
