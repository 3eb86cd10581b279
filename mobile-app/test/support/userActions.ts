import type { Coordinates, Incident, ReasonCategory, User } from '@liftline/domain';
import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import type { MapProps } from '@/adapters/types';
import { DOUBLE_TAP_INTERVAL_MS } from '@/components/ui/GuardedButton';
import { PASSWORD, SCENE_POSITION } from '../server/fixtures';
import { advanceTime, runAction, SECOND_MS, waitForIdle } from './testApp';

/** Taps the control with this accessible name or text. An open dialog covers everything else. */
export async function tapControl(name: string | RegExp): Promise<void> {
  const dialog = screen.UNSAFE_queryByType(Modal);
  // A Modal has a window of its own, but Testing Library counts it as hidden by an open sheet.
  const control = dialog
    ? within(dialog).getByLabelText(name, { includeHiddenElements: true })
    : screen.getByRole(/^(button|radio|checkbox|tab|link)$/, { name });
  fireEvent.press(control);
  await waitForIdle();
}

/** Taps a button that ignores presses just after it appears. */
export async function tapGuardedButton(name: string | RegExp): Promise<void> {
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  await tapControl(name);
}

export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await waitForIdle();
}

/** Types, and waits out the debounce of a search field. */
export async function typeSearch(label: string, text: string): Promise<void> {
  await typeText(label, text);
  await advanceTime(SECOND_MS);
}

export async function pickCategory(category: ReasonCategory): Promise<void> {
  if (Platform.OS === 'ios') {
    await tapControl('Category');
  }
  await runAction(() => fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', category));
}

export async function openTab(name: 'Active' | 'Recent' | 'Messages' | 'Profile'): Promise<void> {
  await tapControl(name);
}

export async function signIn({ email }: Pick<User, 'email'>, password = PASSWORD): Promise<void> {
  await typeText('Email', email);
  await typeText('Password', password);
  await tapControl('Sign in');
}

export async function openSignOutDialog(): Promise<void> {
  await openTab('Profile');
  await tapControl('Sign out');
}

export async function signOut(): Promise<void> {
  await openSignOutDialog();
  await tapControl('Sign out');
}

export function getMapProps(): MapProps {
  return screen.getByTestId('map').props as MapProps;
}

export async function longPressMap(coordinates: Coordinates = SCENE_POSITION): Promise<void> {
  await runAction(() => getMapProps().onLongPress?.(coordinates));
}

export async function openLocationStep(): Promise<void> {
  await tapControl('New Request');
  await tapControl('Next');
}

export async function openDetailsStep(): Promise<void> {
  await openLocationStep();
  await longPressMap();
  await tapControl('Next');
}

export async function fillRequiredDetails(): Promise<void> {
  await typeText('Chief complaint', 'Rollover');
  await typeText('Callback phone', '7195550142');
}

export async function openReviewStep(): Promise<void> {
  await openDetailsStep();
  await fillRequiredDetails();
  await tapControl('Review');
}

export async function reviewAndSend(): Promise<void> {
  await tapControl('Review');
  await tapGuardedButton('Send request');
}

export async function openIncident({ number }: Incident): Promise<void> {
  await tapControl(number);
}

export async function openMessages(incident: Incident): Promise<void> {
  await openIncident(incident);
  await tapControl('Messages');
}

export async function sendMessage(body: string): Promise<void> {
  await typeText('Message', body);
  await tapControl('Send message');
}
