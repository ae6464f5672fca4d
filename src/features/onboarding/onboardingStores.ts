import { createPersistedStore } from '@/platform/persistedStore';
import type { OnboardingValues } from './onboardingSchema';

export const useOnboardingDraftStore = createPersistedStore<{ stepIndex: number; values: Partial<OnboardingValues> }>({
  storageKey: 'onboardingDraft',
  scope: 'member',
  initialState: { stepIndex: 0, values: {} },
});

/** The code of an opened invite link, until onboarding takes it. The link can arrive before anyone signs in. */
export const useInviteLinkStore = createPersistedStore<{ inviteCode: string | null }>({
  storageKey: 'inviteLink',
  scope: 'device',
  initialState: { inviteCode: null },
});

export const useIntroductionStore = createPersistedStore({
  storageKey: 'introduction',
  scope: 'member',
  initialState: { isPending: false },
});
