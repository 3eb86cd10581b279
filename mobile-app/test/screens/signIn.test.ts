import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  clearFaults,
  closeApp,
  disconnectNetwork,
  DISPATCHER,
  phone,
  readAsyncStorage,
  renderApp,
  SECOND_MS,
  server,
  signIn,
  tapControl,
  typeText,
  updateUser,
} from '../support';

describe('Sign In', () => {
  beforeEach(() => renderApp());

  it('opens an empty Home for a valid account', async () => {
    await signIn(DISPATCHER);

    expect(screen.getByText('No active incidents')).toBeVisible();
  });

  it('accepts an email with capitals and surrounding spaces', async () => {
    await signIn({ email: ` ${DISPATCHER.email.toUpperCase()} ` });

    expect(screen.getByText('No active incidents')).toBeVisible();
  });

  it('reports wrong credentials', async () => {
    await signIn(DISPATCHER, 'not the password');

    expect(screen.getByText('Wrong email or password.')).toBeVisible();
  });

  it('reports a disabled account', async () => {
    updateUser(DISPATCHER, { active: false });

    await signIn(DISPATCHER);

    expect(screen.getByText(/Your account is disabled/)).toBeVisible();
  });

  it('says "Connect to sign in" when offline', async () => {
    await disconnectNetwork();

    await signIn(DISPATCHER);

    expect(screen.getByText('Connect to sign in')).toBeVisible();
  });

  it('reports too many attempts', async () => {
    server.setFault('POST /auth/login', 'RATE_LIMITED');

    await signIn(DISPATCHER);

    expect(screen.getByText(/Too many attempts/)).toBeVisible();
  });

  it('signs in with Retry after a timeout', async () => {
    server.setFault('POST /auth/login', 'delay_response');
    await signIn(DISPATCHER);
    await advanceTime(15 * SECOND_MS);
    await clearFaults();

    await tapControl('Retry');

    expect(screen.getByText('No active incidents')).toBeVisible();
  });

  it('keeps the token in secure storage only', async () => {
    await signIn(DISPATCHER);
    await closeApp();

    const [token] = phone.secureItems.values();
    expect(server.database.authenticateToken(token).user.id).toBe(DISPATCHER.id);
    expect(await readAsyncStorage()).not.toContain(token);
  });

  it('requests a reset code for the email that was typed', async () => {
    await typeText('Email', DISPATCHER.email);
    await tapControl('Forgot password');

    await tapControl('Send code');

    expect(server.listInputs('POST /auth/reset')).toEqual([{ email: DISPATCHER.email }]);
  });
});
