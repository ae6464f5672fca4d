import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Fragment } from 'react';
import { AccountScreen } from '@/features/account/AccountScreen';
import { useAccountStatus } from '@/features/account/ownAccountQueries';
import { SuspendedScreen } from '@/features/account/SuspendedScreen';
import { CodeScreen } from '@/features/auth/CodeScreen';
import { SignInScreen } from '@/features/auth/SignInScreen';
import { ChatScreen } from '@/features/chat/ChatScreen';
import { CreateEventScreen } from '@/features/events/CreateEventScreen';
import { EditEventScreen } from '@/features/events/EditEventScreen';
import { EventAttendeesScreen } from '@/features/events/EventAttendeesScreen';
import { EventDetailScreen } from '@/features/events/EventDetailScreen';
import { SearchScreen } from '@/features/map/SearchScreen';
import { SuggestPlaceScreen } from '@/features/map/SuggestPlaceScreen';
import { MeetupDetailScreen } from '@/features/meetups/MeetupDetailScreen';
import { BlockedPeopleScreen } from '@/features/moderation/BlockedPeopleScreen';
import { EndedMatchesScreen } from '@/features/moderation/EndedMatchesScreen';
import { ReportScreen } from '@/features/moderation/ReportScreen';
import { NotificationSettingsScreen } from '@/features/notifications/NotificationSettingsScreen';
import { NotificationsScreen } from '@/features/notifications/NotificationsScreen';
import { OffersScreen } from '@/features/offers/OffersScreen';
import { OnboardingScreen } from '@/features/onboarding/OnboardingScreen';
import { PlaceDetailScreen } from '@/features/places/PlaceDetailScreen';
import { MyPlansScreen } from '@/features/plans/MyPlansScreen';
import { EditProfileScreen } from '@/features/profileForm/EditProfileScreen';
import { HomeCityScreen } from '@/features/profileForm/HomeCityScreen';
import { PersonScreen } from '@/features/profiles/PersonScreen';
import { ProfilePreviewScreen } from '@/features/profiles/ProfilePreviewScreen';
import { AboutScreen } from '@/features/settings/AboutScreen';
import { PreferencesScreen } from '@/features/settings/PreferencesScreen';
import { SafetyTipsScreen } from '@/features/settings/SafetyTipsScreen';
import { WalletScreen } from '@/features/wallet/WalletScreen';
import { MainTabs } from './MainTabs';
import { RootLayout } from './RootLayout';

const useIsSignedOut = () => useAccountStatus() === 'signedOut';
const useIsOnboarding = () => useAccountStatus() === 'onboarding';
const useIsSuspended = () => useAccountStatus() === 'suspended';
const useIsMember = () => useAccountStatus() === 'member';

/** Not a native modal presentation, which would cover sheets, toasts and banners. */
const SLIDE_UP = { animation: 'slide_from_bottom' } as const;

/** The values of the params that identify what a screen shows, such as `placeId`. */
function getEntityKey(params: object = {}): string {
  return JSON.stringify(Object.entries(params).filter(([name]) => name.endsWith('Id')));
}

/** Each screen declares its own params with `StaticScreenProps`. */
export const RootStack = createNativeStackNavigator({
  layout: ({ children }) => <RootLayout>{children}</RootLayout>,
  // A link to the current screen only changes its params. One entity's state must not carry over to the next.
  screenLayout: ({ route, children }) => <Fragment key={getEntityKey(route.params)}>{children}</Fragment>,
  screenOptions: { headerShown: false },
  groups: {
    SignedOut: { if: useIsSignedOut, screens: { SignIn: SignInScreen, Code: CodeScreen } },
    Onboarding: { if: useIsOnboarding, screens: { Onboarding: OnboardingScreen } },
    Suspended: { if: useIsSuspended, screens: { Suspended: SuspendedScreen } },
    Member: {
      if: useIsMember,
      screens: {
        Tabs: MainTabs,
        Search: { screen: SearchScreen, linking: 'search', options: { animation: 'fade' } },
        SuggestPlace: { screen: SuggestPlaceScreen, linking: 'suggest-place', options: SLIDE_UP },
        PlaceDetail: { screen: PlaceDetailScreen, linking: 'place/:placeId' },
        MyPlans: { screen: MyPlansScreen, linking: 'plans' },
        Person: { screen: PersonScreen, linking: 'person/:profileId', options: SLIDE_UP },
        Chat: { screen: ChatScreen, linking: 'chat/:threadId' },
        MeetupDetail: { screen: MeetupDetailScreen, linking: 'meetup/:meetupId' },
        Notifications: { screen: NotificationsScreen, linking: 'notifications' },
        NotificationSettings: { screen: NotificationSettingsScreen, linking: 'settings/notifications' },
        EventDetail: { screen: EventDetailScreen, linking: 'event/:eventId' },
        EventAttendees: { screen: EventAttendeesScreen, linking: 'event/:eventId/attendees' },
        CreateEvent: { screen: CreateEventScreen, linking: 'new-event', options: SLIDE_UP },
        EditEvent: { screen: EditEventScreen, linking: 'event/:eventId/edit', options: SLIDE_UP },
        Offers: { screen: OffersScreen, linking: 'offers' },
        Wallet: { screen: WalletScreen, linking: 'wallet' },
        EditProfile: { screen: EditProfileScreen, linking: 'settings/profile' },
        ProfilePreview: { screen: ProfilePreviewScreen, linking: 'settings/preview' },
        HomeCity: { screen: HomeCityScreen, linking: 'settings/home-city' },
        Preferences: { screen: PreferencesScreen, linking: 'settings/preferences' },
        SafetyTips: { screen: SafetyTipsScreen, linking: 'settings/safety' },
        About: { screen: AboutScreen, linking: 'settings/about' },
        Account: { screen: AccountScreen, linking: 'settings/account' },
        BlockedPeople: { screen: BlockedPeopleScreen, linking: 'settings/blocked' },
        EndedMatches: { screen: EndedMatchesScreen, linking: 'settings/ended-matches' },
        Report: { screen: ReportScreen, options: SLIDE_UP },
      },
    },
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging types `useNavigation`
  interface RootNavigator extends RootStackType {}
}
