export const welcome = {
  purpose: 'Memorise the Quran verse by verse, and keep what you learn.',
  pills: {
    lessons: 'Short lessons',
    revision: 'Revision that finds your slips',
    groups: 'Family circles',
  },
  signIn: 'Sign in',
  newHere: 'New here? Signing in creates your account.',
  expired: 'You were signed out. Sign in again to carry on where you left off.',
  address: {
    title: 'What is your email?',
    body: 'We will send you a code. There is no password to remember.',
    label: 'Email address',
    placeholder: 'name@example.com',
    send: 'Send code',
  },
  code: {
    title: 'Check your email',
    body: 'We sent a code to {{email}}. It works for {{minutes}} minutes.',
    label: 'Sign-in code',
    hint: '{{digits}} digits',
    resend: 'Send a new code',
    resent: 'A new code is on its way. Earlier ones no longer work.',
  },
} as const;
