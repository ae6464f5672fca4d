import { screen } from '@testing-library/react-native';
import { mockApi } from '@test/api';
import { buildProfileCard } from '@test/builders/like';
import { renderScreen } from '@test/renderScreen';
import { ProfilePreviewScreen } from './ProfilePreviewScreen';

it("shows the member's own card", async () => {
  const requests = mockApi('getProfileCard', buildProfileCard({ firstName: 'Maya', age: 28, allowedActions: [] }));

  await renderScreen(ProfilePreviewScreen);

  expect(await screen.findByRole('heading', { name: 'Maya, 28' })).toBeOnTheScreen();
  expect(requests[0]?.path).toEqual({ id: 'own-profile' });
});

it('opens Edit Profile', async () => {
  const { user, onNavigate } = await renderScreen(ProfilePreviewScreen);

  await user.press(screen.getByRole('button', { name: 'Edit profile' }));

  expect(onNavigate).toHaveBeenCalledWith('EditProfile');
});
