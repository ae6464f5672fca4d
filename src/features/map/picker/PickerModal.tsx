import type { PropsWithChildren } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

/** A full-screen modal, shown while mounted. A stacked screen would open underneath an open `Sheet`. */
export function PickerModal({ title, onClose, children }: PropsWithChildren<{ title: string; onClose: () => void }>) {
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      {/* On Android, a modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <Screen>
          <ScreenHeader title={title} backIcon="close" onBack={onClose} />
          {children}
        </Screen>
      </GestureHandlerRootView>
    </Modal>
  );
}
