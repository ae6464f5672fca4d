import { Center, Flex, Stack } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import { useState } from 'react';
import { IoTime } from 'react-icons/io5';
import { Logo } from '../../components/Logo.tsx';
import { Notice } from '../../components/Notice.tsx';
import { BrandPanel } from './BrandPanel.tsx';
import { CodeForm } from './CodeForm.tsx';
import { EmailForm } from './EmailForm.tsx';

/** `previousEmail` is the address of a session that has just ended. */
export function SignInPage({ previousEmail = '' }: { previousEmail?: string }) {
  useDocumentTitle('Sign in · Samespot console');
  const [{ email, isCodeSent }, setStep] = useState({ email: previousEmail, isCodeSent: false });
  return (
    <Flex component="main" mih="100dvh" p="md">
      <Center flex={1}>
        <Stack w="100%" maw={380} gap="xl">
          <Logo />
          {previousEmail && (
            <Notice
              role="status"
              icon={IoTime}
              tone="accent"
              title="Your session has ended"
              subtitle="Sign in again to carry on. Anything you typed is kept."
            />
          )}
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
