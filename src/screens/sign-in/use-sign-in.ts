import { useMutation } from '@tanstack/react-query';
import { useServices } from '@/contexts/services';
import { useApi, useSession } from '@/contexts/session';
import { useLanguage } from '@/contexts/settings';

export type SignInFailure =
  'invalidEmail' | 'invalidCode' | 'tooManyAttempts' | 'passkeyRefused' | 'unreachable';

/** `badRequestFailure` is what a 400 means for the request that was sent. */
function getFailure(response: Response, badRequestFailure: SignInFailure): SignInFailure {
  if (response.status === 429) return 'tooManyAttempts';
  return response.status === 400 ? badRequestFailure : 'unreachable';
}

/** Runs one sign-in step, which resolves to its failure or to undefined on success. */
function useSignInStep<Input>(runStep: (input: Input) => Promise<SignInFailure | undefined>) {
  const mutation = useMutation({
    mutationFn: (input: Input) => runStep(input).catch((): SignInFailure => 'unreachable'),
  });
  return {
    run: mutation.mutateAsync,
    reset: mutation.reset,
    isPending: mutation.isPending,
    failure: mutation.data,
  };
}

export function useCodeRequest() {
  const api = useApi();
  const language = useLanguage();
  return useSignInStep(async (email: string) => {
    const { response } = await api.POST('/auth/code', { body: { email, language } });
    return response.ok ? undefined : getFailure(response, 'invalidEmail');
  });
}

export function useCodeSignIn(email: string) {
  const api = useApi();
  const { signIn } = useSession();
  return useSignInStep(async (code: string) => {
    const { data, response } = await api.POST('/auth/verify', { body: { email, code } });
    if (!data) return getFailure(response, 'invalidCode');
    await signIn(data.token);
  });
}

export function usePasskeySignIn() {
  const api = useApi();
  const { signIn } = useSession();
  const { passkeys } = useServices();
  const step = useSignInStep<void>(async () => {
    const challenge = await api.POST('/auth/passkey/options');
    if (!challenge.data) return getFailure(challenge.response, 'passkeyRefused');
    const { challengeId, options } = challenge.data;
    const credential = await passkeys.getCredential(options).catch(() => 'refused' as const);
    if (credential === null) return;
    if (credential === 'refused') return 'passkeyRefused';
    const { data, response } = await api.POST('/auth/passkey/verify', {
      body: { challengeId, credential: { ...credential } },
    });
    if (!data) return getFailure(response, 'passkeyRefused');
    await signIn(data.token);
  });
  return { ...step, isSupported: passkeys.isSupported() };
}
