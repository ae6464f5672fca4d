import { useEffect, useState } from 'react';
import { BackHandler } from 'react-native';
import { useOnboardingDraftStore } from './onboardingStores';

/** The current step, which is stored with the draft. Android's back button goes to the previous one. */
export function useStepIndex() {
  const [stepIndex, setStepIndex] = useState(useOnboardingDraftStore.getState().stepIndex);

  useEffect(() => {
    useOnboardingDraftStore.setState({ stepIndex });
  }, [stepIndex]);

  useEffect(() => {
    if (stepIndex === 0) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStepIndex(stepIndex - 1);
      return true;
    });
    return () => subscription.remove();
  }, [stepIndex]);

  return [stepIndex, setStepIndex] as const;
}
