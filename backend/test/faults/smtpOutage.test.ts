import { describe, expect, it, vi } from 'vitest';
import { createSmtpMailer } from '../../src/gateways/mailer';
import { postReset } from '../support/accounts';
import { WAIT_OPTIONS } from '../support/faults/serverProcess';
import { createIncidentInStatus } from '../support/incidents';
import { createLinkedOrganizations } from '../support/records';
import { startSmtpServer } from '../support/smtpServer';
import { setUpTestServer } from '../support/testServer';

// The two users' emails outnumber the pool's connections, so sends that held one would block calls.
const EMAIL_COUNT_PER_USER = 8;

let smtpMailer;
setUpTestServer(() => ({ mailer: { send: (email) => smtpMailer.send(email) } }));

describe.each([
  ['refuses connections', (_session, callback) => callback(new Error('Service not available'))],
  ['never answers', () => undefined],
])('an SMTP server that %s', (_behavior, handleConnection) => {
  it('fails no call of a mission', async () => {
    const onConnect = vi.fn(handleConnection);
    smtpMailer = createSmtpMailer((await startSmtpServer({ onConnect })).mailSettings);
    const parties = await createLinkedOrganizations();
    const addresses = [parties.dispatcher, parties.specialist].flatMap(({ user }) =>
      Array(EMAIL_COUNT_PER_USER).fill(user.email),
    );
    await Promise.all(addresses.map((address) => postReset(address).expect(202)));
    await vi.waitUntil(() => onConnect.mock.calls.length === addresses.length, WAIT_OPTIONS);

    const incident = await createIncidentInStatus(parties, 'closed');

    expect(incident.status).toBe('closed');
  });
});
