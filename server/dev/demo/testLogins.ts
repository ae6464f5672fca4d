// The browser preview's panel imports this file, so it imports nothing.

const DEMO_EMAIL_DOMAIN = 'demo.samespot.example';

/** The demo members that the panel offers. Any other one can sign in through the app's form. */
export const TEST_LOGINS = [
  { firstName: 'Sofia', description: 'A bit of everything' },
  { firstName: 'Aino', description: 'Friends only' },
  { firstName: 'Mateo', description: 'Hosts an event' },
  { firstName: 'Elias', description: 'Has 5 coins' },
  { firstName: 'Venla', description: '17 years old' },
];

export function getDemoEmail(firstName: string): string {
  return `${firstName.toLowerCase()}@${DEMO_EMAIL_DOMAIN}`;
}
