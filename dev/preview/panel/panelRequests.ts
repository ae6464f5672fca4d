import axios from 'axios';
import { listUpcomingMeetups, requestCode, verifyCode } from '@/api/generated';
import { createClient } from '@/api/generated/client';
import { tokenStorage } from '../adapters/storage';
import { useDeviceStore } from '../deviceStore';

export const INBOX_URL = process.env.EXPO_PUBLIC_INBOX_URL ?? 'http://127.0.0.1:1080';

const MAIL_POLL_INTERVAL_MS = 200;
const MAIL_TIMEOUT_MS = 5000;

export interface EmailedCode {
  mailId: string;
  email: string;
  code: string;
}

/** Separate from the app's client, so that the panel works while the phone is offline. */
const client = createClient({
  baseURL: useDeviceStore.getState().apiUrl,
  throwOnError: true,
  auth: async () => (await tokenStorage.readToken()) ?? undefined,
});

/** Oldest first. */
export async function listEmailedCodes(): Promise<EmailedCode[]> {
  const response = await axios.get<{ id: string; subject?: string; to: { address: string }[] }[]>(`${INBOX_URL}/email`);
  return response.data.flatMap(({ id, subject, to: [recipient] }) => {
    const code = subject?.match(/\d{6}/)?.[0];
    return code && recipient ? [{ mailId: id, email: recipient.address, code }] : [];
  });
}

/** Signs in as a member does, with the code that the server emails, and returns the token. */
export async function signInByEmail(email: string): Promise<string> {
  const findLatestCode = async () => (await listEmailedCodes()).findLast((entry) => entry.email === email);
  const previous = await findLatestCode();
  await requestCode({ client, body: { email } });

  const deadline = Date.now() + MAIL_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const latest = await findLatestCode();
    if (latest && latest.mailId !== previous?.mailId) {
      return (await verifyCode({ client, body: { email, code: latest.code } })).data.token;
    }
    await new Promise((resolve) => setTimeout(resolve, MAIL_POLL_INTERVAL_MS));
  }
  throw new Error(`no code for ${email} reached ${INBOX_URL} within ${MAIL_TIMEOUT_MS} ms`);
}

export async function getNextMeetupPosition() {
  const [meetup] = (await listUpcomingMeetups({ client })).data.items;
  if (!meetup) throw new Error('This member has no upcoming meetup.');
  return { lat: meetup.place.lat, lng: meetup.place.lng };
}
