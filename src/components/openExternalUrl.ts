import { Linking } from 'react-native';
import { showErrorToast } from './ToastHost';

/** Hands `url` to another app, and shows `failureMessage` when no app accepts it. */
export function openExternalUrl(url: string, failureMessage = "We couldn't open that page on this phone."): void {
  Linking.openURL(url).catch(() => showErrorToast(failureMessage));
}
