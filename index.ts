import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { NativeApp } from '@/NativeApp';

// `AppProviders` hides the splash screen once the fonts and the stored state have loaded.
void SplashScreen.preventAutoHideAsync();

registerRootComponent(NativeApp);
