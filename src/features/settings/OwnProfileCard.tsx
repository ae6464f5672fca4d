import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import type { OwnProfile } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { sizes } from '@/design/tokens';
import { formatNameAndAge } from '@/features/profiles/profileLabels';
import { ProfileTags } from '@/features/profiles/ProfileTags';

export function OwnProfileCard({ profile }: { profile: OwnProfile }) {
  const navigation = useNavigation();
  const openEditor = () => navigation.navigate('EditProfile');
  return (
    <Card>
      <Row gap="md">
        <Avatar photo={profile.photo} size={80} />
        <Column isFlexible gap="xxs">
          <Text variant="heading">{formatNameAndAge(profile)}</Text>
          <ProfileTags profile={profile} />
        </Column>
      </Row>
      {/* Only a moderator can remove the last photo. */}
      {profile.photos.length === 0 && (
        <Notice
          icon="camera"
          tone="accent"
          title="Add a new photo"
          subtitle="A moderator removed your last one."
          onPress={openEditor}
        />
      )}
      <Row gap="xs" align="stretch">
        <Button
          label="Preview"
          variant="secondary"
          onPress={() => navigation.navigate('ProfilePreview')}
          style={styles.button}
        />
        <Button label="Edit profile" variant="soft" onPress={openEditor} style={styles.button} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flex: 1, minHeight: sizes.touchTarget } });
