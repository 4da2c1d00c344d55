import { CODE_LIFE_MS, MINUTE } from '@twinlatch/rules';

// The code stays out of the subject, which a locked phone shows to anyone.
export const codeMail = (to, code) => ({
  to,
  subject: 'Your Twinlatch sign-in code',
  text: [
    `Your code is ${code}`,
    `Type it on the Twinlatch sign-in page. It works once, for ${CODE_LIFE_MS / MINUTE} minutes.`,
    'Never give it to anyone, not even a colleague. If you did not ask for it, you can ignore this email.',
  ].join('\n\n'),
});
