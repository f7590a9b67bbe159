import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AppState } from "react-native";

import { App } from "../../App";
import { BUNDLED_CONTENT } from "../../src/content";
import { createNamePattern } from "./namePattern";
import { createTestDriver } from "./testDriver";

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

/** 02:14 in Adelaide. */
export const START_TIME = Date.parse("2027-01-10T02:14:00+10:30");

const TAB_NAMES = ["Cases", "Exam", "ECG", "Signs", "More"];

const appStateListeners = new Set();

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
  AppState.addEventListener.mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

/** Runs the timers that fall due, and every database operation that is queued. */
export async function advanceTimers(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Moves the clock without running timers, as when the app is suspended. */
export function shiftClock(offsetMs) {
  jest.setSystemTime(Date.now() + offsetMs);
}

export async function setAppState(status) {
  act(() => [...appStateListeners].forEach((listener) => listener(status)));
  await advanceTimers();
}

export async function suspendApp(durationMs) {
  await setAppState("background");
  shiftClock(durationMs);
  await setAppState("active");
}

export async function renderApp(driver, content = BUNDLED_CONTENT) {
  render(<App driver={driver} content={content} />);
  await advanceTimers();
}

export async function restartApp(driver, content = undefined) {
  screen.unmount();
  await renderApp(driver, content);
}

/** Installs the app, accepts the notice, and returns the driver of its database. */
export async function launchApp() {
  const driver = await createTestDriver();
  await renderApp(driver);
  await pressButton("I understand");
  return driver;
}

export function queryControls(role, label) {
  const pattern = createNamePattern(label);
  return screen.queryAllByRole(role).filter((control) => pattern.test(getName(control)));
}

export function queryButton(label) {
  return queryControls("button", label)[0] ?? null;
}

export function getName(control) {
  return control.props.accessibilityLabel;
}

export function getControl(role, label) {
  const [control] = queryControls(role, label);
  if (!control) throw new Error(`No ${role} has label "${label}"`);
  return control;
}

export function getButton(label) {
  return getControl("button", label);
}

export async function pressControl(control) {
  fireEvent.press(control);
  await advanceTimers();
}

export async function pressButton(...labels) {
  for (const label of labels) await pressControl(getButton(label));
}

export async function selectSegment(label) {
  await pressControl(getControl("radio", label));
}

export async function tickRows(...labels) {
  for (const label of labels) await pressControl(getControl("checkbox", label));
}

export async function tickAllRows() {
  for (const row of screen.getAllByRole("checkbox", { checked: false })) await pressControl(row);
}

export function getTickedNames() {
  return screen.queryAllByRole("checkbox", { checked: true }).map(getName);
}

export function getButtonNames() {
  const buttons = screen.getAllByRole("button");
  // On iOS the tabs are buttons too.
  return buttons.map(getName).filter((name) => !TAB_NAMES.includes(name));
}

export function getHeadings() {
  return screen.getAllByRole("heading").map((heading) => heading.props.children);
}

/** Returns the text on the visible screen, in order. */
export function getVisibleTexts() {
  return screen.getAllByText(/\w/).map((text) => [text.props.children].flat().join(""));
}

/** Returns to the tabs, opens `tab`, then presses each of `labels` in turn. */
export async function navigateTo(tab, ...labels) {
  while (queryButton("Back")) await pressButton("Back");
  await pressControl(screen.getAllByLabelText(tab).at(-1));
  await pressButton(...labels);
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTimers();
}

export function getPage(pageId) {
  return BUNDLED_CONTENT.pages.find(({ id }) => id === pageId);
}

export function getThresholdValue() {
  return screen.getByTestId("threshold-value");
}
