import type { ComponentType } from 'react';
import { InterestsField } from '@/features/profileForm/fields/InterestsField';
import { PhotosField } from '@/features/profileForm/photos/PhotosField';
import type { OnboardingValues } from '../onboardingSchema';
import { BasicsStep } from './BasicsStep';
import { IntentStep } from './IntentStep';
import { LocationStep } from './LocationStep';

interface OnboardingStep {
  title: string;
  subtitle: string;
  /** Validated before the next step shows. */
  fields: (keyof OnboardingValues)[];
  Content: ComponentType;
}

export const ONBOARDING_STEPS: [OnboardingStep, ...OnboardingStep[]] = [
  {
    title: "Let's start with you",
    subtitle: 'A few basics, so people know who to look for.',
    fields: ['firstName', 'birthDate', 'gender', 'bio'],
    Content: BasicsStep,
  },
  {
    title: 'Add your photos',
    subtitle: 'One is enough to start. Hold and drag to reorder.',
    fields: ['photos'],
    Content: PhotosField,
  },
  {
    title: 'What are you into?',
    subtitle: 'Shared interests make the first hello easier.',
    fields: ['interests'],
    Content: InterestsField,
  },
  {
    title: 'What brings you here?',
    subtitle: "You'll only see people looking for the same.",
    fields: ['intent', 'billPref'],
    Content: IntentStep,
  },
  {
    title: 'Where are you?',
    subtitle: "We'll show you places and events nearby.",
    fields: ['home', 'inviteCode'],
    Content: LocationStep,
  },
];
