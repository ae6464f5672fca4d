import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { object, string } from 'yup';
import { isTransientError } from '@/api/apiError';
import { getAuthErrorMessage } from './authErrorMessages';
import { useRequestCode } from './authQueries';

const INVALID_EMAIL_MESSAGE = "That doesn't look like an email address";
/** yup accepts "maya@gmail", which the server rejects. */
const TOP_LEVEL_DOMAIN_PATTERN = /\.[a-z]{2,}$/;

const signInSchema = object({
  email: string()
    .trim()
    .lowercase()
    .required('Enter your email')
    .email(INVALID_EMAIL_MESSAGE)
    .matches(TOP_LEVEL_DOMAIN_PATTERN, { message: INVALID_EMAIL_MESSAGE, excludeEmptyString: true }),
});

export function useSignInForm() {
  const navigation = useNavigation();
  const codeRequest = useRequestCode();
  const { control, handleSubmit } = useForm({ resolver: yupResolver(signInSchema), defaultValues: { email: '' } });

  const submitEmail = handleSubmit(({ email }) => {
    // The keyboard's send key stays active while the button is busy.
    if (codeRequest.isPending) return;
    codeRequest.mutate(email, { onSuccess: (sentCode) => navigation.navigate('Code', { email, ...sentCode }) });
  }, codeRequest.reset);

  return {
    control,
    submitEmail: () => void submitEmail(),
    isSending: codeRequest.isPending,
    isRetryable: isTransientError(codeRequest.error),
    errorMessage: getAuthErrorMessage(codeRequest.error),
  };
}
