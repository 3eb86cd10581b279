import {
  ORGANIZATION_KINDS,
  organizationSettingsSchema,
  userInvitationSchema,
} from '@liftline/domain';
import { Command } from 'commander';
import { z } from 'zod';
import { readMailSettings } from '../config/settings';
import { createSmtpMailer } from '../gateways/mailer';
import { createOrganization } from '../services/organizations/createOrganization';
import { renderInvitationEmail } from '../templates/email/accountEmails';
import { parseOptions } from './parseOptions';
import { runDatabaseCommand } from './runDatabaseCommand';

const degreesSchema = z.string().trim().min(1, 'Enter decimal degrees').transform(Number);

const optionsSchema = z.object({
  name: organizationSettingsSchema.shape.name,
  kind: z.enum(ORGANIZATION_KINDS, `Choose one of ${ORGANIZATION_KINDS.join(', ')}`),
  lat: degreesSchema.pipe(organizationSettingsSchema.shape.baseLat),
  lng: degreesSchema.pipe(organizationSettingsSchema.shape.baseLng),
  phone: organizationSettingsSchema.shape.dispatchPhone,
  adminName: userInvitationSchema.shape.name,
  adminEmail: userInvitationSchema.shape.email,
});

function reportMailFailure(error: Error): void {
  const reason = error.message.replace(/\s+/g, ' ');
  console.error(
    `warning: The invitation email failed (${reason}). Give invitationCode to the administrator.`,
  );
}

async function runCreateOrganization(options: unknown): Promise<void> {
  const { name, kind, lat, lng, phone, adminName, adminEmail } = parseOptions(
    optionsSchema,
    options,
  );
  const organization = { name, kind, baseLat: lat, baseLng: lng, dispatchPhone: phone };
  const administrator = { name: adminName, email: adminEmail };
  const mailer = createSmtpMailer(readMailSettings(process.env));

  await runDatabaseCommand(async (database) => {
    const result = await createOrganization(database, organization, administrator);
    await mailer
      .send(renderInvitationEmail(administrator, name, result.invitationCode))
      .catch(reportMailFailure);
    return result;
  });
}

export const createOrganizationCommand = new Command('create-organization')
  .description('create an organization and invite its first administrator')
  .requiredOption('--name <name>', 'name of the organization')
  .requiredOption('--kind <kind>', ORGANIZATION_KINDS.join(', '))
  .requiredOption('--lat <degrees>', 'latitude of the base, in decimal degrees')
  .requiredOption('--lng <degrees>', 'longitude of the base, in decimal degrees; west is negative')
  .requiredOption('--phone <number>', 'dispatch phone number')
  .requiredOption('--admin-name <name>', 'name of the first administrator')
  .requiredOption('--admin-email <email>', 'address that receives the invitation')
  .action(runCreateOrganization);
