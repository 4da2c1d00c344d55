// npm run invite-admin: makes the hospital's first admin, or another when no admin can sign in.
import { checkInput, userSchema } from '@twinlatch/rules';
import { readSettings } from '../src/config/settings.js';
import { createContexts } from '../src/context.js';
import { runCommand, SetupError } from '../src/lib/command.js';
import { refusalFor } from '../src/middleware/failures.js';
import { openParts } from '../src/openParts.js';
import { inviteUser } from '../src/services/users.js';

async function invite([name, email, ...rest]) {
  if (!email || rest.length)
    throw new SetupError('Usage: npm run invite-admin -- "Full Name" name@example.org');
  const request = checkInput(userSchema, { name, email, role: 'admin', ward_ids: [] });
  const parts = await openParts(readSettings(process.env));
  const user = await inviteUser(createContexts(parts)(), request);
  await parts.db.close();

  console.log(
    `${user.name} is now an admin, and can sign in at ${parts.settings.publicUrl} as ${user.email}`,
  );
  if (!user.invitation_sent)
    throw new SetupError(
      'The invitation could not be mailed, so sign-in codes cannot be either. Check SMTP_URL and MAIL_FROM. Once mail works, this account can sign in without a new invitation.',
    );
}

await runCommand(() =>
  invite(process.argv.slice(2)).catch((error) => {
    const refusal = refusalFor(error);
    throw refusal ? new SetupError(refusal.message) : error;
  }),
);
