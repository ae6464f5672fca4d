import { useMutation, useQueryClient } from '@tanstack/react-query';
import { getData } from '@/api/client';
import { requestCode, verifyCode } from '@/api/generated';
import { startSession } from '@/api/sessionStore';

export function useRequestCode() {
  return useMutation({
    mutationFn: (email: string) => getData(requestCode({ body: { email } })),
    meta: { handlesError: true },
  });
}

export function useVerifyCode(email: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (code: string) => getData(verifyCode({ body: { email, code } })),
    onSuccess({ token }) {
      // A save that finished after the previous member's sign-out has put their data back in the cache.
      queryClient.removeQueries();
      startSession(token);
    },
    meta: { handlesError: true },
  });
}
