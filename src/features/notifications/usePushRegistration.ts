import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { isTransientError } from '@/api/apiError';
import { useServices } from '@/platform/services';

/** Registers the session once per launch, waiting for a connection. No vendor issues a token, so it is random. */
export function usePushRegistration(): void {
  const { pushGateway } = useServices();
  const { mutate: registerToken } = useMutation({
    mutationFn: (token: string) => pushGateway.register(token),
    networkMode: 'online',
    retry: (_retryCount, error) => isTransientError(error),
    meta: { handlesError: true },
  });

  useEffect(() => registerToken(randomUUID()), [registerToken]);
}
