import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ChatsScreen } from '@/features/chat/ChatsScreen';
import { EventsScreen } from '@/features/events/EventsScreen';
import { InterestedScreen } from '@/features/likes/InterestedScreen';
import { MapScreen } from '@/features/map/MapScreen';
import { ProfileScreen } from '@/features/settings/ProfileScreen';
import { TabBar } from './TabBar';

export const MainTabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: {
    Map: { screen: MapScreen, linking: 'map' },
    Events: { screen: EventsScreen, linking: 'events' },
    Interested: { screen: InterestedScreen, linking: 'interested' },
    Chats: { screen: ChatsScreen, linking: 'chats' },
    Profile: { screen: ProfileScreen, linking: 'profile' },
  },
});
