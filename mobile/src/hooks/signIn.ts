import {
  QueryClient,
  useMutation,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useLanguage } from './language';
import { useAppServices } from './services';

/** Tracks the sign-in requests, which run before an account and its cache exist. */
const signInQueryClient = new QueryClient({
  defaultOptions: { mutations: { networkMode: 'always', gcTime: 0 } },
});

/** The mutation takes the e-mail address. */
export function useRequestCode(): UseMutationResult<void, Error, string> {
  const { auth } = useAppServices();
  const language = useLanguage();
  return useMutation(
    { mutationFn: email => auth.requestCode(email, language) },
    signInQueryClient,
  );
}

/** The mutation takes the mailed code. */
export function useSignIn(
  email: string,
): UseMutationResult<void, Error, string> {
  const { auth, session } = useAppServices();
  return useMutation(
    { mutationFn: async code => session.start(await auth.signIn(email, code)) },
    signInQueryClient,
  );
}
