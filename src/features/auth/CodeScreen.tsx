import type { StaticScreenProps } from '@react-navigation/native';
import type { SentCode } from '@/api/generated';
import { Button } from '@/components/Button';
import { FieldError } from '@/components/form/FieldError';
import { Column } from '@/components/layout';
import { PageTitle } from '@/components/PageTitle';
import { Screen } from '@/components/Screen';
import { BackButton, HeaderBar } from '@/components/ScreenHeader';
import { ScrollBody } from '@/components/ScrollBody';
import { Text } from '@/components/Text';
import { formatCount } from '@/lib/text';
import { CodeInput } from './CodeInput';
import { useCodeForm } from './useCodeForm';

function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function CodeScreen({ route }: StaticScreenProps<SentCode & { email: string }>) {
  const { email, expiresInMinutes, resendAfterSeconds } = route.params;
  const form = useCodeForm(email, resendAfterSeconds);

  return (
    <Screen>
      <HeaderBar>
        <BackButton />
      </HeaderBar>
      <ScrollBody>
        <PageTitle title="Check your email">
          We sent a six-digit code to <Text variant="bodyBold">{email}</Text>. It works for{' '}
          {formatCount(expiresInMinutes, 'minute')}.
        </PageTitle>
        <Column gap="sm">
          <CodeInput code={form.code} isInvalid={form.isInvalid} onChange={form.changeCode} />
          <FieldError message={form.errorMessage} />
        </Column>
        <Button
          label={form.isRetryable ? 'Try again' : 'Continue'}
          isLoading={form.isVerifying}
          onPress={form.submitCode}
        />
        {form.resendDelaySeconds > 0 ? (
          <Text variant="small" color="textSecondary" align="center">
            {`Send a new code in ${formatCountdown(form.resendDelaySeconds)}`}
          </Text>
        ) : (
          <Button label="Send a new code" variant="secondary" isLoading={form.isResending} onPress={form.resendCode} />
        )}
      </ScrollBody>
    </Screen>
  );
}
