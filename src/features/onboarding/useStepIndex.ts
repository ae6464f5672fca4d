import { useEffect, useState } from 'react';
import { useHardwareBack } from '@/components/useHardwareBack';
import { useOnboardingDraftStore } from './onboardingStores';

/** The current step, which is stored with the draft. Android's back button goes to the previous one. */
export function useStepIndex() {
  const [stepIndex, setStepIndex] = useState(useOnboardingDraftStore.getState().stepIndex);

  useEffect(() => {
    useOnboardingDraftStore.setState({ stepIndex });
  }, [stepIndex]);

  useHardwareBack(stepIndex > 0, () => setStepIndex(stepIndex - 1));

  return [stepIndex, setStepIndex] as const;
}
