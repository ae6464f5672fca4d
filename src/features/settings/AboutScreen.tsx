import Constants from 'expo-constants';
import { Column } from '@/components/layout';
import { Logo } from '@/components/Logo';
import { openExternalUrl } from '@/components/openExternalUrl';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScrollBody } from '@/components/ScrollBody';
import { SettingsRow } from '@/components/SettingsRow';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useServices } from '@/platform/services';
import { SettingsSection } from './SettingsSection';
import { useContactSupport } from './useContactSupport';

const POLICY_PAGES = [
  { icon: 'document-text-outline', label: 'Terms', path: '/terms' },
  { icon: 'lock-closed-outline', label: 'Privacy Policy', path: '/privacy' },
  { icon: 'shield-outline', label: 'Child safety', path: '/child-safety' },
] as const;

const ATTRIBUTIONS = [
  {
    icon: 'map-outline',
    label: 'Places',
    description: '© OpenStreetMap contributors, ODbL',
    url: 'https://www.openstreetmap.org/copyright',
  },
  { icon: 'business-outline', label: 'Cities', description: 'GeoNames, CC BY 4.0', url: 'https://www.geonames.org' },
  {
    icon: 'happy-outline',
    label: 'Illustrations',
    description: 'Open Peeps by Pablo Stanley, CC0',
    url: 'https://www.openpeeps.com',
  },
] as const;

function AppIdentity() {
  const version = Constants.expoConfig?.version;
  return (
    <Column align="center" gap="sm">
      <Logo size={76} />
      <Column align="center">
        <Text variant="heading">Samespot</Text>
        <Text color="textSecondary" align="center">
          Pick a place. Meet who's going.
        </Text>
      </Column>
      {version !== undefined && <Tag label={`Version ${version}`} />}
    </Column>
  );
}

export function AboutScreen() {
  const { apiUrl } = useServices();
  const { supportEmail, contactSupport } = useContactSupport();
  return (
    <Screen>
      <ScreenHeader title="About" />
      <ScrollBody>
        <AppIdentity />
        <SettingsSection title="Help and policies">
          <SettingsRow icon="mail-outline" label="Contact us" description={supportEmail} onPress={contactSupport} />
          {POLICY_PAGES.map(({ path, ...row }) => (
            <SettingsRow key={path} {...row} onPress={() => openExternalUrl(apiUrl + path)} />
          ))}
        </SettingsSection>
        <SettingsSection title="Made with open data">
          {ATTRIBUTIONS.map(({ url, ...row }) => (
            <SettingsRow key={url} {...row} onPress={() => openExternalUrl(url)} />
          ))}
        </SettingsSection>
      </ScrollBody>
    </Screen>
  );
}
