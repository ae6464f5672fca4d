import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { mockApi } from '@test/api';
import { buildMessage, buildThread } from '@test/builders/chat';
import { buildOwnAccount } from '@test/builders/profile';
import { createMemoryStorage } from '@test/fakes/services';
import record from '@test/records/1.0.0.json';
import { renderApp } from '@test/renderApp';
import { mockClientEvent } from '@test/socket';

async function launchApp(storedValues, path, options = {}) {
  const keyValueStorage = createMemoryStorage();
  for (const [key, value] of Object.entries(storedValues)) await keyValueStorage.setItem(key, JSON.stringify(value));
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`samespot://${path}`);
  return renderApp({ ...options, services: { keyValueStorage } });
}

describe('a phone whose stores release 1.0.0 wrote', () => {
  const [{ threadId, clientId, body }] = record.member.outbox.state.messages;

  it('sends the pending message', async () => {
    const payloads = mockClientEvent('message:send', (payload) => ({ data: buildMessage(payload) }));

    await launchApp(record.member, 'chats');

    await waitFor(() => expect(payloads).toEqual([{ threadId, clientId, body }]));
  });

  it('restores the chat draft', async () => {
    mockApi('getThread', buildThread({ id: threadId }));

    await launchApp(record.member, `chat/${threadId}`);

    expect(await screen.findByDisplayValue('How about seven?')).toBeOnTheScreen();
  });

  it('restores the event draft', async () => {
    await launchApp(record.member, 'new-event');

    expect(await screen.findByDisplayValue('Portrait sketching')).toBeOnTheScreen();
    expect(screen.getByText('Thu 14, 18:00')).toBeOnTheScreen();
  });

  it('keeps the appearance', async () => {
    await launchApp(record.member, 'profile');

    expect(await screen.findByRole('button', { name: /Appearance/ })).toHaveTextContent(/Dark/);
  });

  it('lists the recent search', async () => {
    await launchApp(record.member, 'search');

    expect(await screen.findByRole('button', { name: /Café Aalto/ })).toBeOnTheScreen();
  });

  it('shows the last map while the new one loads', async () => {
    await launchApp(record.member, '');

    expect(await screen.findByText('Cafés in Helsinki')).toBeOnTheScreen();
  });

  it('completes onboarding from the draft', async () => {
    const requests = mockApi('createProfile', buildOwnAccount());
    const { photos, home, ...fields } = record.onboarding.onboardingDraft.state.values;
    const { user } = await launchApp(record.onboarding, '', { profile: null });

    await user.press(await screen.findByRole('button', { name: 'Start exploring' }));

    const expectedBody = { ...fields, photos: [photos[0].uploadedPhoto.key], home: home.coordinates };
    await waitFor(() => expect(requests).toMatchObject([{ body: expectedBody }]));
  });
});
