import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/IconButton';
import { Column } from '@/components/layout';
import { SCREEN_GUTTER, sizes, spacing } from '@/design/tokens';
import { useServices } from '@/platform/services';
import { ClusterSheet } from './components/ClusterSheet';
import { MAP_HEADER_HEIGHT, MapHeader } from './components/MapHeader';
import { useMapScreen } from './hooks/useMapScreen';
import { MapSheet } from './sheet/MapSheet';
import { useCollapsedSheetHeight } from './sheet/sheetLayout';

const LOCATE_BUTTON_AREA_SIZE = SCREEN_GUTTER + sizes.touchTarget + spacing.xxs;

export function MapScreen() {
  const { MapView } = useServices();
  // A banner in the header leaves the padding alone, so that it does not change the viewport.
  const padding = { top: useSafeAreaInsets().top + MAP_HEADER_HEIGHT, bottom: useCollapsedSheetHeight() };
  const [headerHeight, setHeaderHeight] = useState(0);
  const overlays = { bannerHeight: Math.max(headerHeight - padding.top, 0), buttonSize: LOCATE_BUTTON_AREA_SIZE };
  const { mapProps, sheetProps, clusterSheetProps, isLocating, showOwnPosition } = useMapScreen(overlays);

  return (
    <Column isFlexible>
      <MapView {...mapProps} padding={padding} />
      <MapHeader contentQuery={sheetProps.contentQuery} onHeightChange={setHeaderHeight} />
      <View style={[styles.locateButton, { bottom: padding.bottom + spacing.md }]}>
        <IconButton
          icon="navigate"
          label="Show my location"
          color="brandText"
          isFloating
          isDisabled={isLocating}
          onPress={() => void showOwnPosition()}
        />
      </View>
      <MapSheet {...sheetProps} topInset={padding.top + overlays.bannerHeight} />
      <ClusterSheet {...clusterSheetProps} />
    </Column>
  );
}

const styles = StyleSheet.create({
  locateButton: { position: 'absolute', right: SCREEN_GUTTER },
});
