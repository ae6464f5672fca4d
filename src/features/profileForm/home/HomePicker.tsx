import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FieldError } from '@/components/form/FieldError';
import { Hint } from '@/components/Hint';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/layout';
import { ListRow } from '@/components/ListRow';
import { Logo } from '@/components/Logo';
import { MapIllustration } from '@/components/MapIllustration';
import { spacing } from '@/design/tokens';
import { CitySearchModal } from './CitySearchModal';
import type { HomeChoice } from './homeChoice';
import { useHomePicker } from './useHomePicker';

interface HomePickerProps {
  choice: HomeChoice | undefined;
  error?: string;
  onChange: (choice: HomeChoice) => void;
}

function HomeCard({ choice }: Pick<HomePickerProps, 'choice'>) {
  return (
    <Card style={styles.card}>
      <Column align="center" justify="center" style={styles.map}>
        <MapIllustration />
        <Column>
          <Logo size={52} />
        </Column>
      </Column>
      {choice && (
        <Column style={styles.choice}>
          <ListRow
            leading={<IconTile icon="checkmark" tone="success" />}
            title={choice.title}
            subtitle={choice.subtitle}
          />
        </Column>
      )}
    </Card>
  );
}

export function HomePicker({ choice, error, onChange }: HomePickerProps) {
  const { citySearch, isLocating, positionFailure, selectHome, requestPosition } = useHomePicker(onChange);
  return (
    <Column gap="md">
      <HomeCard choice={choice} />
      <FieldError message={error} />
      <Row gap="xs" isWrapping>
        <Button
          label="Use my location"
          icon="navigate"
          variant="soft"
          isCompact
          isLoading={isLocating}
          onPress={requestPosition}
          style={styles.button}
        />
        <Button
          label="Choose a city"
          icon="search"
          variant="secondary"
          isCompact
          isDisabled={isLocating}
          onPress={citySearch.open}
          style={styles.button}
        />
      </Row>
      <Hint icon="lock-closed-outline" text="We keep only your rough area. No one sees it, or how far away you are." />
      {citySearch.isOpen && (
        <CitySearchModal positionFailure={positionFailure} onSelect={selectHome} onClose={citySearch.close} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  map: { height: 150 },
  choice: { padding: spacing.md },
  button: { flexGrow: 1 },
});
