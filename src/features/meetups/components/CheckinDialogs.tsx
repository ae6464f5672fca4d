import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Celebration } from '@/components/Celebration';
import { CoinIcon } from '@/components/CoinIcon';
import { Dialog } from '@/components/Dialog';
import { Halo } from '@/components/Halo';
import { IconTile } from '@/components/IconTile';
import { Column } from '@/components/layout';
import { spacing } from '@/design/tokens';
import { useServices } from '@/platform/services';
import type { CheckinRefusal } from '../useCheckin';

export function CheckinRewardDialog({ reward, onClose }: { reward: number; onClose: () => void }) {
  const hero = (
    <Column style={styles.hero}>
      <Halo>
        <Celebration>
          <CoinIcon size={96} />
        </Celebration>
      </Halo>
    </Column>
  );
  return (
    <Dialog
      hero={hero}
      title="You made it!"
      message={`${reward} coins are in your wallet. Have a great time.`}
      onClose={onClose}
    >
      <Button label="Done" onPress={onClose} style={styles.lastButton} />
    </Dialog>
  );
}

interface CheckinRefusalDialogProps {
  refusal: CheckinRefusal;
  onRetry: () => void;
  onClose: () => void;
}

export function CheckinRefusalDialog({ refusal, onRetry, onClose }: CheckinRefusalDialogProps) {
  const { openSettings } = useServices();
  const hero = (
    <Column align="center" style={styles.hero}>
      <IconTile icon="location" tone="brand" size={64} />
    </Column>
  );

  function handleOpenSettings() {
    onClose();
    void openSettings();
  }

  return (
    <Dialog hero={hero} title="Not checked in yet" message={refusal.message} onClose={onClose}>
      {refusal.needsSettings ? (
        <Button label="Open Settings" onPress={handleOpenSettings} />
      ) : (
        <Button label="Try again" onPress={onRetry} />
      )}
      <Button label="Not now" variant="plain" onPress={onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({ hero: { paddingTop: spacing.xl }, lastButton: { marginBottom: spacing.sm } });
