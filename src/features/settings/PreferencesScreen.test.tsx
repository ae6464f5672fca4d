import { screen, waitFor, within } from '@testing-library/react-native';
import { mockApi } from '@test/api';
import { buildOwnAccount, buildOwnProfile } from '@test/builders/profile';
import { renderScreen } from '@test/renderScreen';
import { PreferencesScreen } from './PreferencesScreen';

const { preferences: DEFAULT_PREFERENCES } = buildOwnProfile();

const getFriendGender = (name: string) => within(screen.getByLabelText('For friends')).getByRole('checkbox', { name });
const getSaveButton = () => screen.getByRole('button', { name: 'Save' });

it('saves the genders and an open-ended age range', async () => {
  const requests = mockApi('updateProfile', buildOwnAccount());
  const { user } = await renderScreen(PreferencesScreen);
  await user.press(getFriendGender('Men'));
  await user.type(screen.getByLabelText('Youngest'), '25');

  await user.press(getSaveButton());

  const preferences = { ...DEFAULT_PREFERENCES, friendGenders: ['woman', 'non_binary'], minAge: 25 };
  await waitFor(() => expect(requests[0]?.body).toEqual({ preferences }));
});

it('requires one gender', async () => {
  const { user } = await renderScreen(PreferencesScreen, {
    profile: { preferences: { ...DEFAULT_PREFERENCES, friendGenders: ['woman'] } },
  });
  await user.press(getFriendGender('Women'));

  await user.press(getSaveButton());

  expect(await screen.findByRole('alert', { name: 'Choose at least one' })).toBeVisible();
});

it.each([
  ['17', '', 'Use 18 to 120'],
  ['', '121', 'Use 18 to 120'],
  ['2x', '', 'Use 18 to 120'],
  ['30', '29', 'Use 30 or more'],
])('rejects the age range from %j to %j', async (minAge, maxAge, expectedMessage) => {
  const { user } = await renderScreen(PreferencesScreen);
  await user.paste(screen.getByLabelText('Youngest'), minAge);
  await user.paste(screen.getByLabelText('Oldest'), maxAge);

  await user.press(getSaveButton());

  expect(await screen.findByRole('alert', { name: expectedMessage })).toBeVisible();
});

it('hides the dating preferences from a friends-only member', async () => {
  await renderScreen(PreferencesScreen, { profile: { intent: 'friends' } });

  expect(screen.queryByText(/dating/i)).toBeNull();
});

it('hides the age range from a 17-year-old', async () => {
  await renderScreen(PreferencesScreen, { profile: { age: 17, intent: 'friends' } });

  expect(screen.queryByLabelText('Youngest')).toBeNull();
});
