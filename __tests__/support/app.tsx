import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../../src/App';
import { openContext } from './fixtures';
import { createTestPlatform } from './testPlatform';

/** Long enough for a sheet to close and reopen, and well short of the snackbar's 5 seconds. */
const SETTLE_MS = 400;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

export async function advanceTimers(milliseconds) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Runs the promises, effects and short timers that the last event started. */
export async function waitUntilSettled() {
  for (const milliseconds of [0, 100, 100, SETTLE_MS - 200]) await advanceTimers(milliseconds);
}

/** A platform and a service context on its database, to arrange data before `launchApp`. */
export function createInstallation(options = {}) {
  const platform = createTestPlatform(options);
  platform.notifications.isPermitted = true;
  return { platform, context: openContext(platform) };
}

/** Renders the real app. Each call is a new launch on the same stored data. */
export async function launchApp(platform) {
  render(<App platform={{ ...platform }} />);
  await waitUntilSettled();
}

export async function relaunchApp(platform) {
  screen.unmount();
  await launchApp(platform);
}

export async function resumeApp(platform) {
  act(() => platform.emitForeground());
  await waitUntilSettled();
}

/** The last match is the one on top: a sheet renders after the screen under it. */
export function getControl(name, role = 'button') {
  return screen.getAllByRole(role, { name }).at(-1);
}

export function queryControl(name, role = 'button') {
  return screen.queryAllByRole(role, { name }).at(-1) ?? null;
}

export function listLabels(name, role = 'button') {
  return screen.queryAllByRole(role, { name }).map((element) => element.props.accessibilityLabel);
}

async function pressControl(name, role) {
  fireEvent.press(getControl(name, role));
  await waitUntilSettled();
}

/** Presses the named buttons in order. */
export async function press(...names) {
  for (const name of names) await pressControl(name, 'button');
}

export const choose = (name) => pressControl(name, 'radio');
export const openTab = (name) => pressControl(name, 'tab');
export const toggle = (name) => pressControl(name, 'switch');

export function getInput(label) {
  return screen.getAllByLabelText(label).at(-1);
}

/** Replaces the text of each input, by label. */
export async function fill(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(getInput(label), text);
    await advanceTimers(0);
  }
}

export async function pickDateTime(label, time) {
  fireEvent(getInput(label), 'change', new Date(time));
  await waitUntilSettled();
}

export function expectText(text) {
  expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
}

export function expectNoText(text) {
  expect(screen.queryAllByText(text)).toHaveLength(0);
}

export function expectLabel(label) {
  expect(screen.getAllByLabelText(label)[0]).toBeOnTheScreen();
}

/** Makes statements that match `pattern` throw, until the returned function is called. */
export function failStatements(platform, pattern) {
  const { execute } = platform.database;
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  platform.database.execute = (sql, parameters) => {
    if (pattern.test(sql)) throw new Error(`Injected failure for statement ${sql}`);
    return execute(sql, parameters);
  };
  return () => {
    platform.database.execute = execute;
    warn.mockRestore();
  };
}
