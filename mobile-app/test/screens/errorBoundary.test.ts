import { screen } from '@testing-library/react-native';
import {
  clearFaults,
  createTestIncident,
  DISPATCHER,
  openLocationStep,
  openMessages,
  phone,
  readAsyncStorage,
  renderSignedInApp,
  sendMessage,
  server,
  tapControl,
} from '../support';

describe('a rendering error', () => {
  const mapError = new Error('MapView failed to render');
  const MapView = jest.fn();

  async function causeRenderingError() {
    // React logs the error that a boundary catches.
    jest.mocked(console.error).mockImplementationOnce(() => undefined);
    MapView.mockImplementation(() => {
      throw mapError;
    });
    await openLocationStep();
    MapView.mockReset();
  }

  beforeEach(() => renderSignedInApp(DISPATCHER, { MapView }));

  it('is reported and replaced by an explanation', async () => {
    await causeRenderingError();

    expect(phone.recordedErrors).toEqual([mapError]);
    expect(screen.getByText('Something went wrong')).toBeVisible();
  });

  it('keeps the draft for the restart', async () => {
    await causeRenderingError();

    await tapControl('Restart Liftline');

    expect(screen.getByText('Resume')).toBeVisible();
  });

  it('does not let a send from before it overwrite the stored queue', async () => {
    const incident = await createTestIncident();
    await openMessages(incident);
    server.setFault('POST /messages', 'delay_response');
    await sendMessage('Use north field');
    server.setFault('POST /messages', 'drop_request');
    await tapControl('Back');
    await tapControl('Back');
    await causeRenderingError();
    await tapControl('Restart Liftline');
    await openMessages(incident);
    await sendMessage('Wires, use south field');

    await clearFaults();

    expect(await readAsyncStorage()).toContain('Wires, use south field');
  });
});
