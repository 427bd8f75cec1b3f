import { jest } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SECOND_MS } from '@yau-lok/domain';
import axios from 'axios';
import { AppState, Linking } from 'react-native';

import { App } from '../../App.js';
import { registerLocationTask } from '../../src/reminders/registerLocationTask.js';
import { createFakeAdapters } from '../fakes/adapters.js';
import { createFakeServer } from '../fakes/server.js';
import { NOW_MS } from '../fixtures/time.js';

const appStateListeners = new Set();
// A response renders a screen, whose effects send more requests.
const FLUSH_ROUND_COUNT = 3;

/** Runs pending promises, effects and zero-delay timers without moving the clock. */
async function flushUpdates() {
  for (let round = 0; round < FLUSH_ROUND_COUNT; round++) {
    await act(() => jest.advanceTimersByTimeAsync(0));
  }
}

export async function advanceSeconds(seconds) {
  await act(() => jest.advanceTimersByTimeAsync(seconds * SECOND_MS));
  await flushUpdates();
}

/** Runs `changeDevice`, such as a call on a fake adapter, and waits for the app to react. */
export async function applyChange(changeDevice) {
  await act(async () => changeDevice());
  await flushUpdates();
}

export function pressControl(name, role = 'button') {
  return applyChange(() => fireEvent.press(screen.getByRole(role, { name })));
}

/** `appState` is "active" or "background". */
export function setAppState(appState) {
  AppState.currentState = appState;
  return applyChange(() => appStateListeners.forEach((listener) => listener(appState)));
}

function fakeOperatingSystem(url) {
  AppState.currentState = 'active';
  Linking.getInitialURL.mockResolvedValue(url);
  AppState.addEventListener.mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
}

/**
 * Launches the whole app from the link "yaulok://<path>", on a fake clock that stands at `nowMs`.
 * The other options are those of createFakeAdapters and createFakeServer. To relaunch on the same
 * phone, call `screen.unmount()` and pass the returned `adapters`.
 */
export async function renderApp({ path = '', nowMs = NOW_MS, ...options } = {}) {
  jest.useFakeTimers({ now: nowMs });
  const adapters = { ...(options.adapters ?? createFakeAdapters(options)) };
  const server = createFakeServer(options);
  axios.defaults.adapter = server.handleRequest;
  fakeOperatingSystem(`yaulok://${path}`);
  registerLocationTask(adapters);
  render(<App adapters={adapters} apiUrl="https://api.test" />);
  await flushUpdates();
  return { adapters, server };
}

export function readStoredValue(adapters, key) {
  const text = adapters.storage.items.get(key);
  return text && JSON.parse(text).data;
}
