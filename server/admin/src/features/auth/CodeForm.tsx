import { Anchor, Button, Group, Stack, Text, TextInput, Title } from '@mantine/core';
import { matches, useForm } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import { getErrorMessage } from '../../api/errors.ts';
import { createStaffSession, requestStaffCode } from '../../api/generated';
import { showToast } from '../../components/showToast.ts';

export function CodeForm({ email, onBack }: { email: string; onBack: () => void }) {
  const form = useForm({
    initialValues: { code: '' },
    validate: { code: matches(/^\s*(\d[\s-]*){6}$/, 'Enter the six digits from the email.') },
  });
  const onError = (error: unknown) => form.setFieldError('code', getErrorMessage(error));
  const signIn = useMutation({ mutationFn: (code: string) => createStaffSession({ body: { email, code } }), onError });
  const resendCode = useMutation({
    mutationFn: () => requestStaffCode({ body: { email } }),
    onSuccess: () => showToast('A new code is on its way'),
    onError,
  });

  return (
    <form noValidate onSubmit={form.onSubmit(({ code }) => signIn.mutate(code))}>
      <Title>Check your email</Title>
      <Stack mt="xs">
        <Text c="dimmed">We sent a six-digit code to {email}.</Text>
        <TextInput
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          label="Code"
          {...form.getInputProps('code')}
        />
        <Button type="submit" loading={signIn.isPending}>
          Sign in
        </Button>
        <Group justify="space-between">
          <Anchor component="button" type="button" disabled={resendCode.isPending} onClick={() => resendCode.mutate()}>
            Send a new code
          </Anchor>
          <Anchor component="button" type="button" c="dimmed" onClick={onBack}>
            Change email
          </Anchor>
        </Group>
      </Stack>
    </form>
  );
}
