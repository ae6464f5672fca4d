import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { useBadgeCounts } from '@/api/badgeCountsQuery';
import { Avatar } from '@/components/Avatar';
import { CountBadge } from '@/components/CountBadge';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { createThemedStyles } from '@/design/theme';
import { radii, sizes } from '@/design/tokens';
import { useOwnProfile } from '@/features/account/ownAccountQueries';

const TAB_ICONS: Partial<Record<string, 'map' | 'calendar' | 'sparkles' | 'chatbubble-ellipses'>> = {
  Map: 'map',
  Events: 'calendar',
  Interested: 'sparkles',
  Chats: 'chatbubble-ellipses',
};
const ICON_SIZE = 24;

/** The Profile tab has no icon and shows the member's photo. */
function TabIcon({ tabName, isSelected }: { tabName: string; isSelected: boolean }) {
  const styles = useStyles();
  const { photo } = useOwnProfile();
  const icon = TAB_ICONS[tabName];
  if (icon) {
    return (
      <Icon
        name={isSelected ? icon : `${icon}-outline`}
        size={ICON_SIZE}
        color={isSelected ? 'brandText' : 'textSecondary'}
      />
    );
  }
  return (
    <View style={[styles.photoRing, isSelected && styles.selectedPhotoRing]}>
      <Avatar photo={photo} size={ICON_SIZE} isRound />
    </View>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { interestedCount, unreadMessageCount } = useBadgeCounts();
  const badgeCountByTab: Partial<Record<string, number>> = { Interested: interestedCount, Chats: unreadMessageCount };

  function selectTab(key: string, name: string) {
    // `useScrollToTop` listens for this event.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <Row role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const badgeCount = badgeCountByTab[name] ?? 0;
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={badgeCount > 0 ? `${name}, ${badgeCount} new` : name}
            aria-selected={isSelected}
            onPress={() => selectTab(key, name)}
            style={styles.tab}
          >
            <View style={styles.icon}>
              <TabIcon tabName={name} isSelected={isSelected} />
            </View>
            <Text variant="caption" color={isSelected ? 'brandText' : 'textSecondary'} maxFontSizeMultiplier={1.1}>
              {name}
            </Text>
            <View style={styles.badge}>
              <CountBadge count={badgeCount} />
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  tab: { flex: 1, height: sizes.tabBar, alignItems: 'center', justifyContent: 'center' },
  icon: { height: 28, justifyContent: 'center' },
  photoRing: { borderWidth: 2, borderRadius: radii.pill, borderColor: colors.transparent },
  selectedPhotoRing: { borderColor: colors.brandText },
  badge: { position: 'absolute', top: 5, left: '50%', marginLeft: 4 },
}));
