import { useMutation } from '@tanstack/react-query';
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
  return useMutation({
    mutationFn: (code: string) => getData(verifyCode({ body: { email, code } })),
    onSuccess: ({ token }) => startSession(token),
    meta: { handlesError: true },
  });
}
