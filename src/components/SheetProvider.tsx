import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useEffect, type PropsWithChildren } from 'react';
import { create } from 'zustand';
import { Column } from './layout';

const useOpenSheetCount = create(() => 0);

/** Hides the app behind a sheet from screen readers while `isOpen`. */
export function useModalAccessibility(isOpen: boolean): void {
  useEffect(() => {
    if (!isOpen) return;
    useOpenSheetCount.setState((count) => count + 1);
    return () => useOpenSheetCount.setState((count) => count - 1);
  }, [isOpen]);
}

/** Renders the open sheets above `children`. A sheet is not a native modal, and Android ignores `aria-modal`. */
export function SheetProvider({ children }: PropsWithChildren) {
  const isCovered = useOpenSheetCount() > 0;
  return (
    <BottomSheetModalProvider>
      <Column
        isFlexible
        // A flattened view would be created when a sheet opens, which would reattach every screen.
        collapsable={false}
        accessibilityElementsHidden={isCovered}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      >
        {children}
      </Column>
    </BottomSheetModalProvider>
  );
}
