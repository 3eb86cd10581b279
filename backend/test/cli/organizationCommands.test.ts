import { randomUUID } from 'node:crypto';
import { omit, pick } from 'es-toolkit';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { CODE_PATTERN, extractCode, NEW_PASSWORD } from '../support/accounts';
import { createDeployment, runBuiltCli, startBuiltServer } from '../support/builtServer';
import { connectSocket, waitForSocketEvent } from '../support/sockets';

function runCommand(environment, commandName, options = {}) {
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  return runBuiltCli([commandName, ...flags], environment);
}

function runCreateOrganization(environment, kind, overrides = {}) {
  return runCommand(environment, 'create-organization', {
    name: `Test ${kind}`,
    kind,
    lat: '39.2247',
    lng: '-106.002',
    phone: '719-555-0100',
    'admin-name': 'Alex Kim',
    'admin-email': `${kind}@example.org`,
    ...overrides,
  });
}

async function createOrganization(environment, kind) {
  return JSON.parse((await runCreateOrganization(environment, kind)).stdout);
}

async function createLinkedDeployment() {
  const { environment, receivedEmails } = await createDeployment();
  const agency = await createOrganization(environment, 'agency');
  const company = await createOrganization(environment, 'transport_company');
  const linkOptions = { requester: agency.orgId, transport: company.orgId };
  await runCommand(environment, 'link-organizations', linkOptions);
  return { environment, receivedEmails, agency, company, linkOptions };
}

async function listOrganizations(environment) {
  return JSON.parse((await runCommand(environment, 'list-organizations')).stdout).items;
}

function buildFailure(message) {
  return { exitCode: 1, stdout: '', stderr: `error: ${message}\n` };
}

describe('on the built server', () => {
  async function postJson(server, path, body, token = '') {
    const request = supertest(server.url).post(path).auth(token, { type: 'bearer' });
    return (await request.send(body).ok(({ ok }) => ok)).body;
  }

  async function redeemInvitation(server, email, code) {
    await postJson(server, '/auth/password', { email, code, password: NEW_PASSWORD });
    return postJson(server, '/auth/login', { email, password: NEW_PASSWORD });
  }

  async function addUser(server, receivedEmails, admin, role) {
    const email = `${role}@example.org`;
    await postJson(server, '/users', { name: 'Dana Reyes', email, role }, admin.token);
    return redeemInvitation(server, email, extractCode(receivedEmails.at(-1).text));
  }

  it('leads from an empty database to a delivered request', { timeout: 120_000 }, async () => {
    const { environment, receivedEmails, agency, company } = await createLinkedDeployment();
    const server = await startBuiltServer(environment);
    const agencyAdmin = await redeemInvitation(server, 'agency@example.org', agency.invitationCode);
    const companyAdmin = await redeemInvitation(
      server,
      'transport_company@example.org',
      company.invitationCode,
    );
    const dispatcher = await addUser(server, receivedEmails, agencyAdmin, 'dispatcher');
    const specialist = await addUser(server, receivedEmails, companyAdmin, 'comm_specialist');
    const event = waitForSocketEvent(
      await connectSocket(specialist, server.url),
      'incident:created',
    );
    const request = {
      clientId: randomUUID(),
      transportOrgId: company.orgId,
      type: 'scene',
      mode: 'rotor',
      lat: 39.3,
      lng: -105.9,
      scene: { patientCount: 1, ageGroup: 'adult', complaint: 'Fall' },
      contact: { phone: '719-555-0142' },
    };

    const incident = await postJson(server, '/incidents', request, dispatcher.token);

    expect(await event).toMatchObject({ id: incident.id, status: 'requested' });
  });

  it('exits on SIGTERM after the password threads have run', { timeout: 120_000 }, async () => {
    const { environment } = await createDeployment();
    const { invitationCode } = await createOrganization(environment, 'agency');
    const server = await startBuiltServer(environment);
    await redeemInvitation(server, 'agency@example.org', invitationCode);

    expect(await server.stop()).toBe(0);
  });
});

describe('create-organization', () => {
  it('prints the emailed code in one JSON line, without needing JWT_SECRET', async () => {
    const { environment, receivedEmails } = await createDeployment();

    const result = await runCreateOrganization(omit(environment, ['JWT_SECRET']), 'hospital');

    const [{ id: orgId }] = await listOrganizations(environment);
    const expectedLine = JSON.stringify({
      orgId,
      invitationCode: extractCode(receivedEmails[0].text),
    });
    expect(result).toEqual({ exitCode: 0, stdout: `${expectedLine}\n`, stderr: '' });
  });

  it('prints the code and a warning when mail fails', async () => {
    const { environment } = await createDeployment({
      onConnect: (_session, callback) => callback(new Error('Relay denied')),
    });

    const { exitCode, stdout, stderr } = await runCreateOrganization(environment, 'agency');

    expect(exitCode).toBe(0);
    expect(JSON.parse(stdout).invitationCode).toMatch(CODE_PATTERN);
    expect(stderr).toMatch(/^warning: The invitation email failed .*Relay denied.*\n$/);
  });

  it('creates nothing when the email has an account', async () => {
    const { environment } = await createDeployment();
    await createOrganization(environment, 'agency');

    const result = await runCreateOrganization(environment, 'agency');

    expect(result).toEqual(buildFailure('This email address already has an account'));
    expect(await listOrganizations(environment)).toHaveLength(1);
  });

  it.each([
    ['kind', 'fire', 'Choose one of agency, hospital, transport_company'],
    ['lat', '', 'Enter decimal degrees'],
    ['lat', '-106', 'Enter a latitude between -90 and 90'],
    ['lng', '106W', 'Enter a longitude between -180 and 180'],
    ['phone', '911', 'Enter a dispatch number with 7 to 15 digits'],
    ['admin-email', 'alex', 'Enter a valid email address'],
  ])('names --%s when it is %j', async (name, value, expectedMessage) => {
    const result = await runCreateOrganization({}, 'agency', { [name]: value });

    expect(result).toEqual(buildFailure(`--${name}: ${expectedMessage}`));
  });
});

describe('link commands', () => {
  it('lists a link on both organizations, with only DATABASE_URL set', async () => {
    const { environment, agency, company } = await createLinkedDeployment();

    expect(await listOrganizations(pick(environment, ['DATABASE_URL']))).toMatchObject([
      { id: agency.orgId, baseLng: -106.002, linkedOrgIds: [company.orgId] },
      { id: company.orgId, linkedOrgIds: [agency.orgId] },
    ]);
  });

  it('removes a link', async () => {
    const { environment, linkOptions } = await createLinkedDeployment();

    await runCommand(environment, 'unlink-organizations', linkOptions);

    expect(await listOrganizations(environment)).toMatchObject([
      { linkedOrgIds: [] },
      { linkedOrgIds: [] },
    ]);
  });

  it('refuses an agency as the transport company', async () => {
    const { environment } = await createDeployment();
    const { orgId } = await createOrganization(environment, 'agency');

    const result = await runCommand(environment, 'link-organizations', {
      requester: orgId,
      transport: orgId,
    });

    expect(result).toEqual(
      buildFailure(`Organization ${orgId} has kind agency, expected transport_company`),
    );
  });

  it('names an unknown id', async () => {
    const { environment } = await createDeployment();
    const orgId = randomUUID();

    const result = await runCommand(environment, 'link-organizations', {
      requester: orgId,
      transport: randomUUID(),
    });

    expect(result).toEqual(buildFailure(`Organization ${orgId} was not found`));
  });
});
