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
import type { CheckinResult } from '../useCheckin';

function RewardHero() {
  return (
    <Column style={styles.hero}>
      <Halo>
        <Celebration>
          <CoinIcon size={96} />
        </Celebration>
      </Halo>
    </Column>
  );
}

function RefusalHero() {
  return (
    <Column align="center" style={styles.hero}>
      <IconTile icon="location" tone="brand" size={64} />
    </Column>
  );
}

interface CheckinDialogProps {
  result: CheckinResult;
  reward: number;
  isRetrying: boolean;
  onRetry: () => void;
  onClose: () => void;
}

/** One dialog stays mounted through a retry, because iOS cannot present a modal while it dismisses another. */
export function CheckinDialog({ result, reward, isRetrying, onRetry, onClose }: CheckinDialogProps) {
  const { openSettings } = useServices();

  function handleOpenSettings() {
    onClose();
    void openSettings();
  }

  if (result === 'accepted') {
    const message = `${reward} coins are in your wallet. Have a great time.`;
    return (
      <Dialog hero={<RewardHero />} title="You made it!" message={message} onClose={onClose}>
        <Button label="Done" onPress={onClose} style={styles.lastButton} />
      </Dialog>
    );
  }
  return (
    <Dialog hero={<RefusalHero />} title="Not checked in yet" message={result.message} onClose={onClose}>
      {result.needsSettings ? (
        <Button label="Open Settings" onPress={handleOpenSettings} />
      ) : (
        <Button label="Try again" isLoading={isRetrying} onPress={onRetry} />
      )}
      <Button label="Not now" variant="plain" onPress={onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({ hero: { paddingTop: spacing.xl }, lastButton: { marginBottom: spacing.sm } });
