import { Button, Container } from '@mantine/core';
import { IoCompass, IoWarning } from 'react-icons/io5';
import { Link } from 'react-router';
import { EmptyState } from '../components/EmptyState.tsx';

export function NotFoundPage() {
  return (
    <EmptyState
      icon={IoCompass}
      title="There's no page here"
      message="Check the address, or start again from the first page."
      action={
        <Button component={Link} to="/">
          Go to the start
        </Button>
      }
    />
  );
}

export function CrashPage() {
  return (
    <Container component="main" size="sm" py="xl">
      <EmptyState
        icon={IoWarning}
        title="Something went wrong"
        message="Everything that you had saved is safe. Reload the page to carry on."
        action={<Button onClick={() => location.reload()}>Reload</Button>}
      />
    </Container>
  );
}
