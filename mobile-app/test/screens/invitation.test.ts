import { screen } from '@testing-library/react-native';
import { AGENCY_ADMIN, renderSignedInApp, server, tapControl, typeText } from '../support';

describe('an invitation whose email fails', () => {
  beforeEach(async () => {
    server.database.isMailWorking = false;
    await renderSignedInApp(AGENCY_ADMIN);
    await tapControl('Users');
    await tapControl('Invite user');
    await typeText('Name', 'Noor Haddad');
    await typeText('Email', 'noor@example.org');
    await tapControl('Send invitation');
  });

  it('is reported to the administrator', () => {
    expect(screen.getByText(/invitation email could not be sent/)).toBeOnTheScreen();
    expect(screen.queryByText('Invitation sent')).toBeNull();
  });

  it('can be resent', async () => {
    server.database.isMailWorking = true;

    await tapControl('Resend invitation');

    expect(screen.getByText('Invitation sent')).toBeVisible();
  });
});
