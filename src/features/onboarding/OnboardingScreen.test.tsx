import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { useIsSignedIn } from '@/api/sessionStore';
import { createErrorResponse, createPendingResponse, mockApi } from '@test/api';
import { buildOnboardingValues } from '@test/builders/onboarding';
import { HELSINKI_CENTER } from '@test/builders/place';
import { buildOwnAccount, buildPhoto } from '@test/builders/profile';
import type { DeviceOptions } from '@test/device';
import { confirmPicker } from '@test/fakes/FakeDateTimePicker';
import { renderScreen } from '@test/renderScreen';
import type { OnboardingValues } from './onboardingSchema';
import { OnboardingScreen } from './OnboardingScreen';
import { useInviteLinkStore, useOnboardingDraftStore } from './onboardingStores';

const STEP_INDEXES = { basics: 0, photos: 1, interests: 2, intent: 3, location: 4 };

const getButton = (name: string | RegExp) => screen.getByRole('button', { name });
const renderOnboarding = (options?: DeviceOptions) => renderScreen(OnboardingScreen, { profile: null, ...options });

/** The app's navigator removes the screen on sign-out. */
function SignedInOnboardingScreen() {
  return useIsSignedIn() ? <OnboardingScreen /> : null;
}

function renderStep(step: keyof typeof STEP_INDEXES, values?: Partial<OnboardingValues>, options?: DeviceOptions) {
  useOnboardingDraftStore.setState({ stepIndex: STEP_INDEXES[step], values: buildOnboardingValues(values) });
  return renderOnboarding(options);
}

describe('steps', () => {
  it('reports each missing field of the first step', async () => {
    const { user } = await renderOnboarding();

    await user.press(getButton('Continue'));

    expect(await screen.findByRole('alert', { name: 'Enter your first name' })).toBeVisible();
    expect(screen.getByRole('alert', { name: 'Choose your birth date' })).toBeVisible();
    expect(screen.getByRole('alert', { name: 'Choose the one that fits best' })).toBeVisible();
  });

  it('requires a photo', async () => {
    const { user } = await renderStep('photos', { photos: [] });

    await user.press(getButton('Continue'));

    expect(await screen.findByRole('alert', { name: 'Add at least one photo' })).toBeVisible();
  });

  it('clears the note beside Continue once the step is valid', async () => {
    const { user } = await renderStep('intent', { intent: undefined });
    await user.press(getButton('Continue'));
    await screen.findByText(/marked fields/);

    await user.press(screen.getByRole('radio', { name: 'Friends' }));

    await waitFor(() => expect(screen.queryByText(/marked fields/)).toBeNull());
  });

  it('requires a home', async () => {
    const { user } = await renderStep('location', { home: undefined });

    await user.press(getButton('Start exploring'));

    expect(await screen.findByRole('alert', { name: 'Use your location or choose a city' })).toBeVisible();
  });

  it('shows the previous step on a hardware back press', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const { user } = await renderStep('basics');
    await user.press(getButton('Continue'));
    await screen.findByRole('heading', { name: 'Add your photos' });
    await user.press(getButton('Continue'));
    await screen.findByRole('heading', { name: 'What are you into?' });

    await act(async () => addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }));

    expect(screen.getByRole('heading', { name: 'Add your photos' })).toBeVisible();
  });

  it.each([
    { item: 'Sign out', answer: 'Sign out', operationId: 'deleteSession' },
    { item: 'Delete my account', answer: 'Delete for good', operationId: 'deleteOwnAccount' },
  ] as const)('offers "$item" on the first step', async ({ item, answer, operationId }) => {
    const requests = mockApi(operationId);
    const { user } = await renderScreen(SignedInOnboardingScreen, { profile: null });
    await user.press(getButton('Leave'));
    await user.press(screen.getByText(item));

    await user.press(screen.getByLabelText(answer));

    await waitFor(() => expect(requests).toHaveLength(1));
  });
});

describe('age', () => {
  it.each([
    [17, '2010-01-14'],
    [18, '2009-01-14'],
  ])('refuses a birth date one day short of minimumAge %i', async (minimumAge, birthDate) => {
    const { user } = await renderStep('basics', {}, { rules: { minimumAge } });
    await user.press(getButton(/^Birth date/));
    await confirmPicker(birthDate);

    await user.press(getButton('Continue'));

    expect(screen.getByRole('alert', { name: `You need to be ${minimumAge} or older to use Samespot` })).toBeVisible();
  });

  it('accepts a member on their 17th birthday', async () => {
    const { user } = await renderStep('basics', { birthDate: '2010-01-13' });

    await user.press(getButton('Continue'));

    expect(await screen.findByRole('heading', { name: 'Add your photos' })).toBeVisible();
  });

  it('limits a 17-year-old to the friends intent', async () => {
    await renderStep('intent', { birthDate: '2009-01-14', intent: 'dating' });

    expect(screen.getByRole('radio', { name: 'Friends' })).toBeChecked();
    expect(screen.queryByRole('radio', { name: /^(Dating|Open to both)$/ })).toBeNull();
  });

  it('does not mention dating to a 17-year-old', async () => {
    await renderStep('intent', { birthDate: '2009-01-14' });

    expect(screen.queryByText(/dating/i)).toBeNull();
  });
});

describe('draft', () => {
  it('restores the step and its values after a restart', async () => {
    const { user, unmount } = await renderStep('photos');
    await user.press(getButton('Continue'));
    await user.press(await screen.findByRole('checkbox', { name: 'Hiking' }));

    await unmount();
    await renderOnboarding();

    expect(screen.getByRole('checkbox', { name: 'Hiking' })).toBeChecked();
  });

  it('resumes an interrupted upload', async () => {
    mockApi('uploadImage', buildPhoto());

    await renderStep('photos', { photos: [{ id: 'draft-1', localUri: 'file:///photos/first.jpg' }] });

    expect(await screen.findByRole('button', { name: 'Edit photo 1' })).toBeVisible();
  });

  it("keeps an invite link's code after a restart", async () => {
    useInviteLinkStore.setState({ inviteCode: 'K7QM4XRD' });
    const { unmount } = await renderStep('intent');

    await unmount();
    const { user } = await renderOnboarding();
    await user.press(getButton('Continue'));

    expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue('K7QM4XRD');
  });
});

describe('submission', () => {
  it('sends every field', async () => {
    const requests = mockApi('createProfile', buildOwnAccount());
    const { user } = await renderStep('location', { firstName: ' Maya ', home: undefined });
    await user.press(getButton('Use my location'));

    await user.press(getButton('Start exploring'));

    const expectedBody = { ...buildOnboardingValues(), photos: ['photo-1'], home: HELSINKI_CENTER };
    await waitFor(() => expect(requests.map(({ body }) => body)).toEqual([expectedBody]));
  });

  it('deletes the draft', async () => {
    mockApi('createProfile', buildOwnAccount());
    const { user } = await renderStep('location');

    await user.press(getButton('Start exploring'));

    await waitFor(() => expect(useOnboardingDraftStore.getState().values).toEqual({}));
  });

  it('reports an unknown invite code and keeps it', async () => {
    mockApi('createProfile', createErrorResponse('invalid_invite_code'));
    const { user } = await renderStep('location', { inviteCode: 'WRONG' });

    await user.press(getButton('Start exploring'));

    expect(await screen.findByRole('alert', { name: /don't know that code/ })).toBeVisible();
    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('WRONG');
  });

  it('returns to the birth date when the server refuses the age', async () => {
    mockApi('createProfile', createErrorResponse('underage', { minimumAge: 18 }));
    const { user } = await renderStep('location');

    await user.press(getButton('Start exploring'));

    expect(await screen.findByRole('alert', { name: /18 or older/ })).toBeVisible();
    expect(getButton(/^Birth date/)).toBeVisible();
  });

  it('uploads the photos again when their keys have expired', async () => {
    mockApi('createProfile', createErrorResponse('invalid_media_key'));
    mockApi('uploadImage', createPendingResponse);
    const { user } = await renderStep('location');

    await user.press(getButton('Start exploring'));

    expect(await screen.findByRole('progressbar', { name: 'Uploading photo 1' })).toBeVisible();
  });

  it('is disabled offline', async () => {
    await renderStep('location', {}, { isOffline: true });

    expect(getButton('Start exploring')).toBeDisabled();
  });
});
