import { Center, Flex, Stack } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import { useState } from 'react';
import { Logo } from '../../components/Logo.tsx';
import { BrandPanel } from './BrandPanel.tsx';
import { CodeForm } from './CodeForm.tsx';
import { EmailForm } from './EmailForm.tsx';

export function SignInPage() {
  useDocumentTitle('Sign in · Samespot console');
  const [{ email, isCodeSent }, setStep] = useState({ email: '', isCodeSent: false });
  return (
    <Flex component="main" mih="100dvh" p="md">
      <Center flex={1}>
        <Stack w="100%" maw={380} gap="xl">
          <Logo />
          {isCodeSent ? (
            <CodeForm email={email} onBack={() => setStep({ email, isCodeSent: false })} />
          ) : (
            <EmailForm initialEmail={email} onSent={(recipient) => setStep({ email: recipient, isCodeSent: true })} />
          )}
        </Stack>
      </Center>
      <BrandPanel />
    </Flex>
  );
}
