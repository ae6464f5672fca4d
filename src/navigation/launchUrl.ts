import { Linking } from 'react-native';

export type LaunchUrlReader = () => Promise<string | null>;

/**
 * Returns a function that resolves to the launch URL once: the system keeps reporting it, and the navigator asks on
 * each of its mounts. Each mount of the app needs its own, because Android can launch it again in a running process.
 */
export function createLaunchUrlReader(): LaunchUrlReader {
  let isConsumed = false;
  return async () => {
    const url = await Linking.getInitialURL();
    if (isConsumed) return null;
    isConsumed = true;
    return url;
  };
}
