import { createLogger } from '@liftline/backend/config/logger';
import type { ServerSettings } from '@liftline/backend/config/settings';
import { openDatabase } from '@liftline/backend/db/openDatabase';
import { StartupError } from '@liftline/backend/errors';
import { insertAircraft } from '@liftline/backend/repositories/aircraft';
import { insertOrganizationLink } from '@liftline/backend/repositories/organizationLinks';
import { insertOrganization } from '@liftline/backend/repositories/organizations';
import { insertPlace } from '@liftline/backend/repositories/places';
import { getOnlyRow } from '@liftline/backend/repositories/rows';
import { insertUser } from '@liftline/backend/repositories/users';
import { authenticateToken } from '@liftline/backend/services/auth/authenticateToken';
import { startSession } from '@liftline/backend/services/auth/sessions';
import type { ServiceContext } from '@liftline/backend/services/context';
import { hash } from 'bcryptjs';
import { memoize } from 'es-toolkit';
import { consoleMailer } from '../consoleMailer';
import { SEED_INCIDENTS, SPECIALIST_EMAIL } from './incidents';
import { SEED_ORGANIZATIONS, SEED_PASSWORD, type SeedOrganization } from './organizations';
import { seedIncident } from './seedIncident';

async function seedOrganization(
  { database }: ServiceContext,
  { users, aircraft = [], places = [], ...fields }: SeedOrganization,
): Promise<string> {
  const { id: orgId } = await insertOrganization(database, fields);
  // The minimum cost keeps sign-in fast; the password is public anyway.
  const passwordHash = await hash(SEED_PASSWORD, 4);
  for (const user of users) {
    await insertUser(database, { ...user, orgId, passwordHash });
  }
  for (const vehicle of aircraft) {
    await insertAircraft(database, { ...vehicle, orgId });
  }
  for (const place of places) {
    await insertPlace(database, { ...place, orgId });
  }
  return orgId;
}

async function insertSeedData(context: ServiceContext): Promise<void> {
  const { firstCompany, secondCompany, ...requesters } = SEED_ORGANIZATIONS;
  const requestingOrgIds = await Promise.all(
    Object.values(requesters).map((requester) => seedOrganization(context, requester)),
  );
  for (const company of [firstCompany, secondCompany]) {
    const transportOrgId = await seedOrganization(context, company);
    await Promise.all(
      requestingOrgIds.map((requestingOrgId) =>
        insertOrganizationLink(context.database, { requestingOrgId, transportOrgId }),
      ),
    );
  }

  const getUserContext = memoize(async (email: string) => {
    const userId = getOnlyRow(
      await context.database('users').where({ email }).pluck<string[]>('id'),
    );
    return authenticateToken(context, (await startSession(context, userId)).token);
  });
  for (const incident of SEED_INCIDENTS) {
    await seedIncident(getUserContext, incident);
  }
}

/** Migrates the database, and fills it if it is empty. A seeded database is left unchanged. */
export async function seedDatabase(settings: ServerSettings): Promise<void> {
  const database = await openDatabase(settings.DATABASE_URL);
  try {
    const emails = await database('users').pluck<string[]>('email');
    if (emails.length === 0) {
      await insertSeedData({
        settings,
        database,
        logger: createLogger('silent'),
        mailer: consoleMailer,
        pushGateway: { send: () => Promise.resolve() },
      });
    } else if (!emails.includes(SPECIALIST_EMAIL)) {
      throw new StartupError(
        'DATABASE_URL names a database with other users. Test logins go only into an empty one.',
      );
    }
  } finally {
    await database.destroy();
  }
}
