import './panel.css';
import { useFonts } from 'expo-font';
import { useEffect, useRef, useState } from 'react';
import { flushSync } from 'react-dom';
import { useColorScheme } from 'react-native';
import { Logo } from '@/components/Logo';
import { darkColors, lightColors } from '@/design/colors';
import { FONT_ASSETS } from '@/design/typography';
import { clearKeyValueStorage, tokenStorage } from '../adapters/storage';
import { DeviceLogSection } from './DeviceLogSection';
import { DeviceSection } from './DeviceSection';
import { InboxSection } from './InboxSection';
import { SignInSection } from './SignInSection';

const ADDRESS_SYNC_INTERVAL_MS = 500;

function useColorVariables() {
  const colors = useColorScheme() === 'dark' ? darkColors : lightColors;
  return Object.fromEntries(Object.entries(colors).map(([name, value]) => [`--${name}`, value]));
}

/** The phone in a frame, beside the panel that controls it. */
export function Workbench() {
  useFonts(FONT_ASSETS);
  const colorVariables = useColorVariables();
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [frameUrl, setFrameUrl] = useState<string | null>(window.location.href);

  // The address bar follows the app, so that a reload opens the same screen.
  useEffect(() => {
    const timer = setInterval(() => {
      const frameLocation = frameRef.current?.contentDocument?.location;
      if (frameLocation?.origin === window.location.origin) history.replaceState(null, '', frameLocation.href);
    }, ADDRESS_SYNC_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  async function reinstallApp(token: string | null) {
    // The running app stops first, or it could write its cache back.
    flushSync(() => setFrameUrl(null));
    clearKeyValueStorage();
    await tokenStorage.writeToken(token);
    setFrameUrl('/');
  }

  return (
    <div className="workbench" style={colorVariables}>
      <main className="phone-frame">{frameUrl && <iframe ref={frameRef} title="Samespot" src={frameUrl} />}</main>
      <aside className="panel">
        <header>
          <Logo size={36} />
          <div>
            <h1>Samespot preview</h1>
            <p>Each browser tab is its own phone.</p>
          </div>
        </header>
        <SignInSection onTokenChange={reinstallApp} />
        <InboxSection />
        <DeviceSection />
        <DeviceLogSection />
      </aside>
    </div>
  );
}
