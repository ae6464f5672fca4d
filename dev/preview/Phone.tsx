import './phone.css';
import { App } from '@/App';
import { ThemeProvider } from '@/design/theme';
import { useAppearanceStore } from '@/features/settings/appearanceStore';
import { browserServices } from './adapters/browserServices';
import { applyBrowserWorkarounds } from './browserWorkarounds';
import { useDeviceStore } from './deviceStore';
import { SystemBars } from './SystemBars';

applyBrowserWorkarounds();

export function Phone() {
  const { mode } = useAppearanceStore();
  const hasSystemBars = useDeviceStore((device) => device.hasSystemBars) || window.parent !== window;
  return (
    <>
      <App services={browserServices} />
      <ThemeProvider mode={mode}>{hasSystemBars && <SystemBars />}</ThemeProvider>
    </>
  );
}
