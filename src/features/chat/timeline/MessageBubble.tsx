import { selectionAsync } from 'expo-haptics';
import { useState } from 'react';
import { Keyboard, type AccessibilityActionEvent } from 'react-native';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/layout';
import { MenuSheet } from '@/components/MenuSheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { createThemedStyles } from '@/design/theme';
import { radii, sizes, spacing } from '@/design/tokens';
import { useMessageActions, type ReceivedMessage } from './useMessageActions';

interface MessageBubbleProps {
  text: string;
  /** Who wrote it and when, for screen readers and the menu. */
  caption: string;
  /** Absent for the viewer's own message. */
  received?: ReceivedMessage;
}

export function MessageBubble({ text, caption, received }: MessageBubbleProps) {
  const styles = useStyles();
  const actions = useMessageActions(text, received);
  // Few bubbles ever open their menu, so it mounts on first use.
  const [menuState, setMenuState] = useState<'unmounted' | 'open' | 'closed'>('unmounted');

  function openMenu() {
    void selectionAsync();
    setMenuState('open');
  }

  function runAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const action = actions.find(({ label }) => label === nativeEvent.actionName);
    if (action) action.onPress();
    else openMenu();
  }

  return (
    <>
      <Touchable
        aria-label={`${caption}: ${text}`}
        accessibilityActions={[{ name: 'activate' }, ...actions.map(({ label }) => ({ name: label, label }))]}
        onAccessibilityAction={runAccessibilityAction}
        onPress={() => Keyboard.dismiss()}
        onLongPress={openMenu}
        style={[styles.bubble, received ? styles.received : styles.own]}
      >
        <Text>{text}</Text>
      </Touchable>
      {menuState !== 'unmounted' && (
        <MenuSheet
          isOpen={menuState === 'open'}
          onClose={() => setMenuState('closed')}
          title="Message options"
          subtitle={caption}
          items={actions}
        />
      )}
    </>
  );
}

export function RemovalMarker({ text, isOwn }: { text: string; isOwn: boolean }) {
  const styles = useStyles();
  return (
    <Row gap="xs" style={[styles.bubble, isOwn ? styles.own : styles.received, styles.marker]}>
      <Icon name="ban-outline" size={15} color="textSecondary" />
      <Text variant="small" color="textSecondary">
        {text}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bubble: {
    maxWidth: '82%',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.xl,
  },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: radii.tail, backgroundColor: colors.brandSurface },
  received: { alignSelf: 'flex-start', borderBottomLeftRadius: radii.tail, backgroundColor: colors.surfaceMuted },
  marker: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.transparent },
}));
