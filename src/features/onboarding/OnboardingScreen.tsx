import { FormProvider } from 'react-hook-form';
import { ActionBar } from '@/components/ActionBar';
import { Button } from '@/components/Button';
import { SubmitBar } from '@/components/form/SubmitBar';
import { Column } from '@/components/layout';
import { PageTitle } from '@/components/PageTitle';
import { ProgressBar } from '@/components/ProgressBar';
import { Screen } from '@/components/Screen';
import { BackButton, HeaderBar } from '@/components/ScreenHeader';
import { ScrollBody } from '@/components/ScrollBody';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';
import { LeaveButton } from './LeaveButton';
import { ONBOARDING_STEPS } from './steps/onboardingSteps';
import { useOnboarding } from './useOnboarding';

const STEP_COUNT = ONBOARDING_STEPS.length;

function StepHeader({ stepIndex, onBack }: { stepIndex: number; onBack: () => void }) {
  const progressText = `${stepIndex + 1} of ${STEP_COUNT}`;
  return (
    <HeaderBar>
      {stepIndex === 0 ? <LeaveButton /> : <BackButton onBack={onBack} />}
      <Column isFlexible>
        <ProgressBar fraction={(stepIndex + 1) / STEP_COUNT} label={`Step ${progressText}`} />
      </Column>
      <Text aria-hidden variant="smallBold" color="textSecondary">
        {progressText}
      </Text>
    </HeaderBar>
  );
}

export function OnboardingScreen() {
  const { form, step, stepIndex, isStepInvalid, isSubmitting, showPreviousStep, showNextStep, submitProfile } =
    useOnboarding();
  useAnnouncement(step.title);

  return (
    <Screen>
      <StepHeader stepIndex={stepIndex} onBack={showPreviousStep} />
      <FormProvider {...form}>
        <ScrollBody key={stepIndex}>
          <PageTitle title={step.title}>{step.subtitle}</PageTitle>
          <step.Content />
        </ScrollBody>
      </FormProvider>
      {stepIndex === STEP_COUNT - 1 ? (
        <SubmitBar label="Start exploring" isSubmitting={isSubmitting} onSubmit={submitProfile} />
      ) : (
        <ActionBar note={isStepInvalid ? 'Check the marked fields to continue.' : undefined}>
          <Button label="Continue" onPress={showNextStep} />
        </ActionBar>
      )}
    </Screen>
  );
}
