import { Portal, PortalProvider } from '@gorhom/portal';
import { useImperativeHandle, useState, type PropsWithChildren, type Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

interface ModalProps {
  ref?: Ref<{ present: () => void; dismiss: () => void }>;
  onDismiss?: () => void;
}

/** Unlike the library's own mock, shows its content only while presented, and in a portal as the library does. */
function BottomSheetModal({ ref, onDismiss, children }: PropsWithChildren<ModalProps>) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => {
      setIsPresented(false);
      onDismiss?.();
    },
  }));
  return isPresented ? <Portal>{children}</Portal> : null;
}

const libraryMock = jest.requireActual('@gorhom/bottom-sheet/mock');

const renderScrollView = (props: ScrollViewProps) => <ScrollView {...props} />;

module.exports = {
  ...libraryMock,
  __esModule: true,
  BottomSheetModal,
  BottomSheetModalProvider: PortalProvider,
  useBottomSheetScrollableCreator: () => renderScrollView,
};
