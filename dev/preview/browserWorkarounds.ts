import { BackHandler } from 'react-native';
import { applyFontScale } from './fontScaling';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/** react-native-web's BackHandler only logs an error. Escape stands in for Android's back button. */
function bindBackHandlerToEscape(): void {
  const listeners = new Set<BackListener>();
  BackHandler.addEventListener = (_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  window.addEventListener('keyup', ({ key, timeStamp }) => {
    if (key === 'Escape')
      [...listeners].reverse().some((listener) => listener({ type: 'hardwareBackPress', timeStamp }));
  });
}

/** Supplies the parts of React Native's API that the app uses and react-native-web lacks. */
export function applyBrowserWorkarounds(): void {
  bindBackHandlerToEscape();
  applyFontScale();
}
