import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type * as z from 'zod/mini';
import { createOrganisation, resetAdmin } from '../functions/src/accounts/organisations';
import { displayNameSchema, userIdSchema } from '../src/domain/accounts/credentials';
import { runCommand } from './command';

const USAGE = `Usage:
  npm run create-org -- --project=ID --name="Organisation" --admin=USER_ID [--admin-name="Name"]
  npm run create-org -- --project=ID --reset-admin=USER_ID
PASSWORD_SECRET must hold the deployed secret. See docs/deploying.md.`;

function checked(flag: string, schema: z.ZodMiniString<string>, value: string | undefined): string {
  const { data, error } = schema.safeParse(value);
  if (error) throw new Error(`--${flag}: ${error.issues[0]?.message}`);
  return data;
}

runCommand(async () => {
  const text = { type: 'string' } as const;
  const { values } = parseArgs({
    options: { project: text, name: text, admin: text, 'admin-name': text, 'reset-admin': text },
  });
  const secret = process.env.PASSWORD_SECRET;
  if (!values.project || !secret) throw new Error(USAGE);

  const app = initializeApp({ projectId: values.project });
  const services = { db: getFirestore(app), auth: getAuth(app), now: Date.now, passwordSecret: () => secret };
  const admin = values['reset-admin']
    ? await resetAdmin(services, checked('reset-admin', userIdSchema, values['reset-admin']))
    : await createOrganisation(services, checked('name', displayNameSchema, values.name), {
        user_id: checked('admin', userIdSchema, values.admin),
        display_name: checked('admin-name', displayNameSchema, values['admin-name'] ?? values.admin),
      });
  console.log(
    `User ID: ${admin.user_id}\nOne-time password: ${admin.password}\nIt must be replaced at the first sign-in.`,
  );
});
