import { hasErrorCode } from '@/api/apiError';
import { getErrorMessage, type ErrorMessages } from '@/api/errorMessages';
import { showErrorToast } from '@/components/ToastHost';
import { useCreateProfile } from './onboardingQueries';
import { buildProfileCreation, formatMinimumAgeError, INVALID_INVITE_CODE_MESSAGE } from './onboardingSchema';
import { ONBOARDING_STEPS } from './steps/onboardingSteps';
import { useOnboardingForm } from './useOnboardingForm';
import { useStepIndex } from './useStepIndex';

const ONBOARDING_ERROR_MESSAGES: ErrorMessages = {
  underage: ({ minimumAge }) => formatMinimumAgeError(Number(minimumAge)),
  invalid_invite_code: INVALID_INVITE_CODE_MESSAGE,
  invalid_media_key: "It's been a while, so we're uploading your photos again.",
};

export function useOnboarding() {
  const form = useOnboardingForm();
  const profileCreation = useCreateProfile();
  const [stepIndex, setStepIndex] = useStepIndex();
  const step = ONBOARDING_STEPS[stepIndex] ?? ONBOARDING_STEPS[0];

  function showFirstStepWith(fieldNames: string[]) {
    setStepIndex(ONBOARDING_STEPS.findIndex(({ fields }) => fields.some((name) => fieldNames.includes(name))));
  }

  function showCreationError(error: Error) {
    const message = getErrorMessage(error, ONBOARDING_ERROR_MESSAGES);
    if (hasErrorCode(error, 'invalid_invite_code')) {
      form.setError('inviteCode', { message }, { shouldFocus: true });
      showFirstStepWith(['inviteCode']);
    } else if (hasErrorCode(error, 'underage')) {
      form.setError('birthDate', { message });
      showFirstStepWith(['birthDate']);
    } else if (hasErrorCode(error, 'invalid_media_key')) {
      // The server deletes the uploads of an old draft, and the phone still has the files.
      form.setValue(
        'photos',
        form.getValues('photos').map(({ id, localUri }) => ({ id, localUri })),
      );
      showFirstStepWith(['photos']);
      showErrorToast(message);
    } else if (!hasErrorCode(error, 'profile_exists')) {
      showErrorToast(message);
    }
  }

  async function showNextStep() {
    if (await form.trigger(step.fields, { shouldFocus: true })) setStepIndex(stepIndex + 1);
  }

  const submitProfile = form.handleSubmit(
    (values) => profileCreation.mutate(buildProfileCreation(values), { onError: showCreationError }),
    (errors) => showFirstStepWith(Object.keys(errors)),
  );

  return {
    form,
    step,
    stepIndex,
    isStepInvalid: step.fields.some((name) => name in form.formState.errors),
    isSubmitting: profileCreation.isPending,
    showPreviousStep: () => setStepIndex(stepIndex - 1),
    showNextStep: () => void showNextStep(),
    submitProfile: () => void submitProfile(),
  };
}
