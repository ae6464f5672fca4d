import { useWindowDimensions } from 'react-native';
import { Button } from '@/components/Button';
import { FieldError } from '@/components/form/FieldError';
import { TextField } from '@/components/form/TextField';
import { Column, Row } from '@/components/layout';
import { Logo } from '@/components/Logo';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useInviteLinkStore } from '@/features/onboarding/onboardingStores';
import { LegalNotice } from './LegalNotice';
import { SignInHero } from './SignInHero';
import { useSignInForm } from './useSignInForm';

/** On a narrower phone, the display size wraps the slogan and pushes the legal notice off the screen. */
const DISPLAY_SLOGAN_MIN_WIDTH = 360;

function Headline() {
  const { width } = useWindowDimensions();
  const { inviteCode } = useInviteLinkStore();
  return (
    <Column gap="sm">
      <Row gap="xs" isWrapping>
        <Logo size={34} />
        <Text variant="heading">
          Same
          <Text variant="heading" color="brandText">
            spot
          </Text>
        </Text>
        {inviteCode !== null && <Tag icon="gift" tone="accent" label="A friend invited you" />}
      </Row>
      <Text role="heading" variant={width < DISPLAY_SLOGAN_MIN_WIDTH ? 'title' : 'display'}>
        {"Pick a place.\nMeet who's going."}
      </Text>
      <Text color="textSecondary">New friends or a date, at places you like.</Text>
    </Column>
  );
}

export function SignInScreen() {
  const { control, submitEmail, isSending, isRetryable, errorMessage } = useSignInForm();
  return (
    <Screen>
      <ScrollBody>
        <SignInHero />
        <Headline />
        <OfflineBanner detail="Connect to sign in." />
        <Column gap="sm">
          <TextField
            control={control}
            name="email"
            label="Email"
            icon="mail-outline"
            placeholder="you@example.com"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onSubmitEditing={submitEmail}
          />
          <FieldError message={errorMessage} />
          <Button label={isRetryable ? 'Try again' : 'Email me a code'} isLoading={isSending} onPress={submitEmail} />
          <LegalNotice />
        </Column>
      </ScrollBody>
    </Screen>
  );
}
