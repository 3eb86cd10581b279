/**
 * Importing this module gives each test a new server, a new phone and a fake clock. Every action
 * waits until the app is idle, so tests assert synchronously and never depend on real time.
 */
import { Agent } from 'node:http';
import { setImmediate } from 'node:timers/promises';
import type { User } from '@liftline/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import axios from 'axios';
import type { Adapters } from '@/adapters/types';
import { App } from '@/App';
import { createSessionStore } from '@/store/sessionStore';
import { InMemoryServer } from '../server/InMemoryServer';
import { FakePhone } from './FakePhone';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;

/** 21:25 in the time zone of the tests. */
const START_TIME = new Date('2027-01-07T21:25:00-07:00');
// A response reaches the screen through a chain of zero-delay timers and effects.
const IDLE_TURN_COUNT = 4;

// React captures a stack for every element that it creates, which is slow at Jest's 100 frames.
Error.stackTraceLimit = 12;

export let server: InMemoryServer;
export let phone: FakePhone;
let httpAgent: Agent;

beforeEach(async () => {
  // Sockets need the real event loop.
  jest.useFakeTimers({
    now: START_TIME,
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
  // Without keep-alive, each of the agent's sockets is one call in progress.
  httpAgent = new Agent({ keepAlive: false });
  Object.assign(axios.defaults, { httpAgent, proxy: false });
  onlineManager.setOnline(true);
  phone = new FakePhone();
  server = new InMemoryServer();
  await Promise.all([server.start(), AsyncStorage.clear()]);
});

afterEach(async () => {
  await act(() => server.stop());
  await waitForIdle();
  jest.clearAllTimers();
  // The recorded calls of React Native's mocks would retain every rendered tree.
  jest.clearAllMocks();
});

function hasCallInProgress(): boolean {
  return Object.values(httpAgent.sockets).flat().length !== server.delayedCallCount;
}

/** Waits until every call that is not delayed has been answered and rendered. */
export async function waitForIdle(): Promise<void> {
  let idleTurnCount = 0;
  while (idleTurnCount < IDLE_TURN_COUNT) {
    await act(async () => {
      // The clock stands still during a call, so a slow machine cannot cause a timeout.
      jest.advanceTimersByTime(hasCallInProgress() ? 0 : 1);
      await setImmediate();
    });
    idleTurnCount = hasCallInProgress() ? 0 : idleTurnCount + 1;
  }
}

/** Runs an action of the user, the phone or the server, and waits for the app's reaction. */
export async function runAction<Result>(action: () => Result): Promise<Result> {
  const result = await act(() => Promise.resolve(action()));
  await waitForIdle();
  return result;
}

/** Runs the timers that are due in `durationMs`, and the calls that they start. */
export async function advanceTime(durationMs: number): Promise<void> {
  const endTime = Date.now() + durationMs;
  while (Date.now() < endTime) {
    await runAction(() => jest.advanceTimersByTime(Math.min(SECOND_MS, endTime - Date.now())));
  }
}

/** Moves the clock by `durationMs`, and runs the timers of the last second only. */
export async function shiftClock(durationMs: number): Promise<void> {
  jest.setSystemTime(Date.now() + durationMs - SECOND_MS);
  await advanceTime(SECOND_MS);
}

/** Mounts the app on whatever the phone has stored. */
export async function renderApp(adapterOverrides: Partial<Adapters> = {}): Promise<void> {
  const adapters = { ...phone.createAdapters(server), ...adapterOverrides };
  render(<App apiUrl={server.url} adapters={adapters} />);
  await waitForIdle();
}

/** Mounts the app on a phone that holds a session of `user`. */
export async function renderSignedInApp(
  user: User,
  adapterOverrides?: Partial<Adapters>,
): Promise<void> {
  const sessionStore = createSessionStore(phone.createAdapters(server).secureStorage);
  await sessionStore.getState().saveSession(server.database.issueSession(user));
  await renderApp(adapterOverrides);
}

/** Unmounts the app after its throttled cache write. */
export async function closeApp(): Promise<void> {
  await advanceTime(SECOND_MS);
  screen.unmount();
  await runAction(() => httpAgent.destroy());
}

export async function restartApp(): Promise<void> {
  await closeApp();
  await renderApp();
}

export async function disconnectNetwork(): Promise<void> {
  server.isReachable = false;
  await runAction(() => phone.setConnected(false));
}

export async function connectNetwork(): Promise<void> {
  server.isReachable = true;
  await runAction(() => phone.setConnected(true));
}

/** Drops the socket's connection, and waits until it has reconnected by itself. */
export async function reconnectSocket(): Promise<void> {
  await runAction(() =>
    server.sockets.forEach((socket) => socket.closeConnection('transport close')),
  );
  await advanceTime(SECOND_MS);
}

export async function clearFaults(): Promise<void> {
  await runAction(() => server.clearFaults());
}

/** Returns every key and value that the app has stored outside secure storage. */
export async function readAsyncStorage(): Promise<string> {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}
