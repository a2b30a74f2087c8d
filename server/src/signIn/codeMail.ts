import { SIGN_IN_CODE } from '@ayah-grove/core/community';
import { MINUTE } from '@ayah-grove/core/progress';
import type { Mail } from './mailer';

// The code stays out of the subject, which mail relays log and lock screens show.
export const codeMail = (to: string, code: string): Mail => ({
  to,
  subject: 'Your Ayah Grove sign-in code',
  text: [
    'Assalamu alaykum,',
    `Your Ayah Grove sign-in code is ${code}`,
    `It works once, within ${SIGN_IN_CODE.lifetime / MINUTE} minutes. Keep it to yourself.`,
    'If you did not ask for it, you can ignore this message.',
  ].join('\n\n'),
});
