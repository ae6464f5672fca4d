import { useRules } from '@/api/rulesQuery';
import { openExternalUrl } from '@/components/openExternalUrl';

export function useContactSupport() {
  const { supportEmail } = useRules();
  const failureMessage = `No mail app is set up on this phone. Write to ${supportEmail}.`;
  return { supportEmail, contactSupport: () => openExternalUrl(`mailto:${supportEmail}`, failureMessage) };
}
