import { afterEach, describe, expect, it, vi } from 'vitest';
import { deliverAlert } from '../../src/services/alerts/deliverAlert';
import { postIncident } from '../support/incidents';
import { createLinkedOrganizations } from '../support/records';
import { getTestServer, setUpTestServer } from '../support/testServer';

const pushGateway = { send: vi.fn() };
setUpTestServer(() => ({ createPushGateway: () => pushGateway }));

afterEach(() => pushGateway.send.mockReset());

describe.each([
  ['rejects', () => Promise.reject(new RangeError('relay refused')), 'RangeError'],
  ['hangs', () => new Promise(() => undefined), 'TimeoutError'],
])('a gateway that %s', (_behavior, send, expectedErrorName) => {
  it('does not fail the call that caused the alert', async () => {
    pushGateway.send.mockImplementation(send);
    const { dispatcher } = await createLinkedOrganizations();

    const response = await postIncident(dispatcher);

    expect(response.status).toBe(201);
  });

  it('is logged', async () => {
    pushGateway.send.mockImplementation(send);
    const { company } = await createLinkedOrganizations();
    const logger = { error: vi.fn() };

    await deliverAlert(
      { ...getTestServer(), pushGateway, logger },
      { type: 'new_request', payload: {}, orgIds: [company.id], isRecipient: () => true },
    );

    expect(logger.error).toHaveBeenCalledWith(
      'Alert delivery failed',
      expect.objectContaining({ errorName: expectedErrorName }),
    );
  });
});
