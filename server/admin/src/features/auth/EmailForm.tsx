import { Button, Stack, Text, TextInput, Title } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import { getErrorMessage } from '../../api/errors.ts';
import { requestStaffCode } from '../../api/generated';
import { validateEmail } from '../../lib/validation.ts';

export function EmailForm({ initialEmail, onSent }: { initialEmail: string; onSent: (email: string) => void }) {
  const form = useForm({ initialValues: { email: initialEmail }, validate: { email: validateEmail } });
  const sendCode = useMutation({
    mutationFn: (email: string) => requestStaffCode({ body: { email } }),
    onSuccess: (_sentCode, email) => onSent(email),
    onError: (error) => form.setFieldError('email', getErrorMessage(error)),
  });

  return (
    <form noValidate onSubmit={form.onSubmit(({ email }) => sendCode.mutate(email))}>
      <Title>Sign in to the console</Title>
      <Stack mt="xs">
        <Text c="dimmed">For moderators and venue partners. We'll email you a one-time code.</Text>
        <TextInput autoFocus type="email" autoComplete="email" label="Email" {...form.getInputProps('email')} />
        <Button type="submit" loading={sendCode.isPending}>
          Send code
        </Button>
      </Stack>
    </form>
  );
}
