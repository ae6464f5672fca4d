import { createPortal } from 'react-dom';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/layout';
import { Text } from '@/components/Text';
import { useTheme } from '@/design/theme';
import { useDeviceStore } from './deviceStore';

/** A phone's status bar and home indicator. While they are mounted, phone.css gives the app safe-area insets. */
export function SystemBars() {
  const { colors } = useTheme();
  const isOffline = useDeviceStore((device) => device.isOffline);
  return createPortal(
    <div className="system-bars" aria-hidden>
      <div className="status-bar">
        <Text variant="bodyBold" allowFontScaling={false}>
          9:41
        </Text>
        <Row gap="xxs">
          <Icon name={isOffline ? 'airplane' : 'cellular'} size={16} color="text" />
          {!isOffline && <Icon name="wifi" size={17} color="text" />}
          <Icon name="battery-full" size={23} color="text" />
        </Row>
      </div>
      <div className="home-indicator" style={{ background: colors.text }} />
    </div>,
    document.body,
  );
}
