import { systemClock } from '../lib/clock.ts';
import { OperatorError } from '../lib/operatorError.ts';
import { emailSchema } from '../modules/auth/auth.schemas.ts';
import { addStaff, findStaffMember } from '../modules/staff/staff.service.ts';
import { runDatabaseCommand } from './runCommand.ts';

await runDatabaseCommand(async (database) => {
  const [emailArgument, ...extraArguments] = process.argv.slice(2);
  const email = emailSchema.safeParse(emailArgument).data;
  if (!email || extraArguments.length > 0) {
    throw new OperatorError("Usage: npm run staff:add -- EMAIL (the new moderator's address)");
  }
  const existingStaff = await findStaffMember(email);
  if (existingStaff) throw new OperatorError(`email (${email}) already has the role ${existingStaff.role}`);

  await addStaff({ database, clock: systemClock }, null, { email, role: 'moderator', placeIds: [] });
  console.log(`Added the moderator ${email}, who can now sign in at /admin`);
});
