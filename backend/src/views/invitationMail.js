export const invitationMail = (user, address) => ({
  to: user.email,
  subject: 'You have been invited to Twinlatch',
  text: [
    `Hello ${user.name},`,
    'Your hospital keeps its ward medicines with Twinlatch, and you now have an account.',
    `Open the Twinlatch app, or go to ${address}, and sign in with this email address. We will send you a code.`,
  ].join('\n\n'),
});
