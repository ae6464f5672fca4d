import { useState } from 'react';
import { hasErrorCode, isTransientError } from '@/api/apiError';
import { showToast } from '@/components/ToastHost';
import { getAuthErrorMessage } from './authErrorMessages';
import { useRequestCode, useVerifyCode } from './authQueries';
import { CODE_LENGTH } from './code';
import { useCountdown } from './useCountdown';

export function useCodeForm(email: string, resendAfterSeconds: number) {
  const [code, setCode] = useState('');
  const [isIncomplete, setIsIncomplete] = useState(false);
  const verification = useVerifyCode(email);
  const codeRequest = useRequestCode();
  const { remainingSeconds, restartCountdown } = useCountdown(resendAfterSeconds);

  function clearErrors() {
    setIsIncomplete(false);
    if (verification.isError) verification.reset();
    if (codeRequest.isError) codeRequest.reset();
  }

  function changeCode(newCode: string) {
    if (newCode === code || verification.isPending) return;
    clearErrors();
    setCode(newCode);
    if (newCode.length === CODE_LENGTH) verification.mutate(newCode);
  }

  function submitCode() {
    if (code.length === CODE_LENGTH) verification.mutate(code);
    else setIsIncomplete(true);
  }

  function resendCode() {
    clearErrors();
    codeRequest.mutate(email, {
      onSuccess() {
        setCode('');
        restartCountdown();
        showToast('We sent you a new code');
      },
    });
  }

  return {
    code,
    changeCode,
    submitCode,
    resendCode,
    resendDelaySeconds: remainingSeconds,
    isVerifying: verification.isPending,
    isResending: codeRequest.isPending,
    isInvalid: isIncomplete || hasErrorCode(verification.error, 'invalid_code'),
    isRetryable: isTransientError(verification.error),
    errorMessage: isIncomplete ? 'Enter all six digits' : getAuthErrorMessage(verification.error ?? codeRequest.error),
  };
}
