export const signIn = {
  welcome: {
    title: 'Your control document, ready at the dock',
    message: 'Issue the DeCA and the signed waybill from your phone, even with no signal.',
    freeOffer: 'First {{count}} shipments free. No card needed.',
    useEmail: 'Continue with e-mail',
    usePasskey: 'Sign in with a passkey',
    terms: 'Terms of use',
    privacy: 'Privacy policy',
  },
  expired: {
    title: 'Sign in again to continue',
    message: 'Your session ended. Everything is still saved on this phone.',
    pending_one:
      '{{count}} change is saved on this phone. It will upload when you sign in as {{email}}.',
    pending_other:
      '{{count}} changes are saved on this phone. They will upload when you sign in as {{email}}.',
  },
  email: {
    title: 'Your e-mail',
    message: 'We will send you a code. There is no password, and a new address gets a new account.',
    label: 'E-mail',
    placeholder: 'name@company.com',
    submit: 'Send code',
  },
  code: {
    title: 'Check your e-mail',
    sentTo: 'We sent a six-digit code to',
    validity: 'It works for 10 minutes.',
    checking: 'Checking the code…',
    resend: 'Send a new code',
    resent: 'New code sent',
    usePasskey: 'Use a passkey instead',
  },
  errors: {
    invalidEmail: 'Enter a whole address, such as name@company.com',
    invalidCode: 'Code invalid or expired',
    tooManyAttempts: 'Too many attempts. Ask for a new code later; it can take up to an hour.',
    passkeyRefused: 'That passkey did not work. Sign in with your e-mail.',
    unreachable: 'We could not reach the server. Check your signal and try again.',
  },
};
