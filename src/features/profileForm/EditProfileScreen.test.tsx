import { screen, waitFor, type userEvent } from '@testing-library/react-native';
import { createErrorResponse, createPendingResponse, mockApi } from '@test/api';
import { buildOwnAccount, buildPhoto } from '@test/builders/profile';
import { buildRules } from '@test/builders/rules';
import { renderScreen } from '@test/renderScreen';
import { EditProfileScreen } from './EditProfileScreen';

const THREE_PHOTOS = ['a', 'b', 'c'].map((key) => buildPhoto(key));

const getButton = (name: string) => screen.getByRole('button', { name });

/** Presses Save, and returns the request's body. */
async function saveProfile(user: ReturnType<typeof userEvent.setup>) {
  const requests = mockApi('updateProfile', buildOwnAccount());
  await user.press(getButton('Save'));
  await screen.findByText('Profile saved');
  return requests[0]?.body;
}

describe('form', () => {
  it('saves the edited fields and closes', async () => {
    const { user, hasGoneBack } = await renderScreen(EditProfileScreen);
    await user.paste(screen.getByLabelText('First name'), '美咲');
    await user.press(screen.getByRole('checkbox', { name: 'Sauna' }));
    await user.press(screen.getByRole('radio', { name: "I'll treat" }));

    const body = await saveProfile(user);

    expect(body).toMatchObject({ firstName: '美咲', interests: ['coffee', 'sauna'], billPref: 'treat' });
    expect(hasGoneBack()).toBe(true);
  });

  it('closes without a request when nothing has changed', async () => {
    const requests = mockApi('updateProfile', buildOwnAccount());
    const { user, hasGoneBack } = await renderScreen(EditProfileScreen);

    await user.press(getButton('Save'));

    await waitFor(() => expect(hasGoneBack()).toBe(true));
    expect(requests).toEqual([]);
  });

  it('reports an interest above the limit', async () => {
    const { interests, limits } = buildRules();
    const codes = interests.slice(0, limits.maxInterestCount).map(({ code }) => code);
    const { user } = await renderScreen(EditProfileScreen, { profile: { interests: codes } });

    await user.press(screen.getByRole('checkbox', { name: 'Sauna' }));

    expect(await screen.findByRole('alert', { name: 'Choose up to 10 interests' })).toBeVisible();
  });

  it('keeps the input after a failed save', async () => {
    mockApi('updateProfile', createErrorResponse('network_error'));
    const { user } = await renderScreen(EditProfileScreen);
    await user.paste(screen.getByLabelText('About you'), 'New in town');

    await user.press(getButton('Save'));

    await screen.findByText(/can't reach Samespot/);
    expect(screen.getByLabelText('About you')).toHaveDisplayValue('New in town');
  });

  it('asks before discarding changes', async () => {
    const { user } = await renderScreen(EditProfileScreen);
    await user.paste(screen.getByLabelText('About you'), 'New in town');

    await user.press(getButton('Back'));

    expect(await screen.findByRole('heading', { name: 'Discard your changes?' })).toBeVisible();
  });

  it('switches to friends only after a confirmation', async () => {
    const requests = mockApi('updateProfile', buildOwnAccount());
    const { user } = await renderScreen(EditProfileScreen);
    await user.press(screen.getByRole('radio', { name: 'Friends' }));
    await user.press(getButton('Save'));
    await screen.findByText(/dating matches become friend matches/);
    expect(requests).toEqual([]);

    await user.press(getButton('Switch to friends only'));

    await waitFor(() => expect(requests[0]?.body.intent).toBe('friends'));
  });
});

describe('photos', () => {
  it('limits the picker to the free slots', async () => {
    mockApi('uploadImage', createPendingResponse);
    const { user, services } = await renderScreen(EditProfileScreen, { profile: { photos: THREE_PHOTOS } });

    await user.press(getButton('Add photo 6'));

    expect(services.photoLibrary.pickPhotos).toHaveBeenCalledWith(3);
  });

  it('saves a new photo for a member without photos', async () => {
    mockApi('uploadImage', buildPhoto('new-photo'));
    const { user } = await renderScreen(EditProfileScreen, { profile: { photo: null, photos: [] } });

    await user.press(getButton('Add photo 1'));
    await screen.findByRole('button', { name: 'Edit photo 1' });

    expect(await saveProfile(user)).toMatchObject({ photos: ['new-photo'] });
  });

  it('refuses to save during an upload', async () => {
    mockApi('uploadImage', createPendingResponse);
    const { user } = await renderScreen(EditProfileScreen);
    await user.press(getButton('Add photo 2'));
    await screen.findByRole('progressbar', { name: 'Uploading photo 2' });

    await user.press(getButton('Save'));

    expect(await screen.findByRole('alert', { name: /Wait for your photos to upload/ })).toBeVisible();
  });

  it('saves a photo whose upload succeeded on a retry', async () => {
    mockApi('uploadImage', createErrorResponse('network_error'));
    const { user } = await renderScreen(EditProfileScreen);
    await user.press(getButton('Add photo 2'));
    const retryButton = await screen.findByRole('button', { name: 'Upload failed. Retry photo 2' });
    mockApi('uploadImage', buildPhoto('new-photo'));

    await user.press(retryButton);
    await screen.findByRole('button', { name: 'Edit photo 2' });

    expect(await saveProfile(user)).toMatchObject({ photos: ['own-photo', 'new-photo'] });
  });

  it.each([
    ['Make main photo', 3, ['c', 'a', 'b']],
    ['Move earlier', 3, ['a', 'c', 'b']],
    ['Move later', 1, ['b', 'a', 'c']],
    ['Remove', 2, ['a', 'c']],
  ])('applies "%s" to photo %i', async (action, photoNumber, expectedKeys) => {
    const { user } = await renderScreen(EditProfileScreen, { profile: { photos: THREE_PHOTOS } });
    await user.press(getButton(`Edit photo ${photoNumber}`));

    await user.press(getButton(action));

    expect(await saveProfile(user)).toMatchObject({ photos: expectedKeys });
  });

  it('reports a photo that the phone cannot decode', async () => {
    const { user, services } = await renderScreen(EditProfileScreen);
    services.photoLibrary.pickPhotos.mockRejectedValue(new Error('decoding failed'));

    await user.press(getButton('Add photo 2'));

    expect(await screen.findByText(/couldn't open that photo/)).toBeOnTheScreen();
  });
});
