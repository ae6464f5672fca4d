import { useAppearanceStore } from '@/features/settings/appearanceStore';
import { nativeServices } from '@/platform/native/nativeServices';
import { SystemAppearance } from '@/platform/native/SystemAppearance';
import { App } from './App';

export function NativeApp() {
  const { mode } = useAppearanceStore();
  return (
    <>
      <SystemAppearance mode={mode} />
      <App services={nativeServices} />
    </>
  );
}
