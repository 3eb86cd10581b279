import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import {
  buildAlert,
  cancelIncident,
  createTestIncident,
  phone,
  renderSignedInApp,
  runAction,
  server,
  SPECIALIST,
  tapControl,
  tapGuardedButton,
} from '../support';

let incident;

beforeEach(async () => {
  incident = await createTestIncident();
  await renderSignedInApp(SPECIALIST);
  await tapControl('Accept');
});

/** Testing Library's own check also honors `accessibilityViewIsModal`, which Android ignores. */
function isHiddenFromTalkBack(element) {
  return (
    element !== null &&
    (element.props.importantForAccessibility === 'no-hide-descendants' ||
      isHiddenFromTalkBack(element.parent))
  );
}

function getTabBehindSheet() {
  return screen.getByText('Recent', { includeHiddenElements: true });
}

describe('TalkBack', () => {
  it('cannot reach the screen behind an open sheet', () => {
    expect(isHiddenFromTalkBack(getTabBehindSheet())).toBe(true);
  });

  it('reaches the sheet', () => {
    expect(isHiddenFromTalkBack(screen.getByLabelText('ETA minutes'))).toBe(false);
  });

  it.each([
    ['the user closes the sheet', () => tapControl('Close')],
    ['a cancellation closes the sheet', () => cancelIncident(incident)],
  ])('reaches the screen again after %s', async (_name, closeSheet) => {
    await closeSheet();

    expect(isHiddenFromTalkBack(getTabBehindSheet())).toBe(false);
  });

  it('reaches a screen that an alert opens while a sheet is open', async () => {
    await runAction(() => phone.tapAlert(buildAlert('new_request', incident)));

    const backButton = screen.getByLabelText('Back', { includeHiddenElements: true });
    expect(isHiddenFromTalkBack(backButton)).toBe(false);
  });
});

it('closes the keyboard when the submission fails', async () => {
  server.setFault('POST /incidents/:id/status', 'SERVICE_UNAVAILABLE');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await tapGuardedButton(/^Accept with/);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
