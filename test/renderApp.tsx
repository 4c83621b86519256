import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { TextInput, View } from 'react-native';

import { App } from '@/App';
import type { DateTimePickerProps } from '@/services/device';

import type { FakeClock } from './fakes/fakeClock';
import { launchApp, type LaunchOptions } from './launchApp';

type Role = Parameters<typeof screen.getByRole>[0];

// The app's time is the fake device's. This only keeps the libraries' animations from running.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] }));

function FakeDateTimePicker({ title, onConfirm }: DateTimePickerProps) {
  return <TextInput aria-label={`${title} picker`} onChangeText={onConfirm} />;
}

let renderedAppClock: FakeClock;

/** Runs `action` and waits for the renders, promises and zero timeouts that follow from it. */
export function applyChange(action: () => unknown) {
  return act(async () => {
    await action();
    await renderedAppClock.advanceTime(0);
  });
}

/** Renders the real app, with only the device faked. */
export async function renderApp(options?: LaunchOptions) {
  const app = await launchApp(options);
  renderedAppClock = app.clock;
  const announcements: string[] = [];
  const focusedLabels: string[] = [];
  const onCommit = jest.fn();
  const nativeViews = {
    DateTimePicker: FakeDateTimePicker,
    MagicTapView: View,
    announceText: (text: string) => announcements.push(text),
    setAppearance: jest.fn(),
    focusView: (view: object) => {
      const props = Reflect.get(view, 'props');
      focusedLabels.push(props['aria-label'] ?? props.accessibilityLabel);
    },
  };
  render(
    <Profiler id="app" onRender={onCommit}>
      <App services={app.services} nativeViews={nativeViews} />
    </Profiler>,
  );
  await applyChange(() => app.services.ready);
  const advanceTime = (durationMs: number) => applyChange(() => app.clock.advanceTime(durationMs));
  return { ...app, announcements, focusedLabels, onCommit, advanceTime };
}

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

/** Matches a label that is `name`, or begins with `name` and a comma. */
function createLabelPattern(name: string) {
  return new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}($|, )`);
}

export function getControl(name: string, role: Role = 'button') {
  return screen.getByRole(role, { name: createLabelPattern(name) });
}

export function queryControl(name: string, role: Role = 'button') {
  return screen.queryByRole(role, { name: createLabelPattern(name) });
}

export function getLabel(name: string): string {
  return getControl(name).props.accessibilityLabel;
}

export function pressControl(name: string, role: Role = 'button') {
  const control = getControl(name, role);
  return applyChange(() => void fireEvent.press(control));
}

export async function pressButtons(...names: string[]) {
  for (const name of names) await pressControl(name);
}

/** Presses twice before the app can render or finish a write. */
export function pressControlTwice(name: string, role: Role = 'button') {
  const control = getControl(name, role);
  return applyChange(() => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
}

export function enterText(label: string, text: string) {
  const input = screen.getByLabelText(label);
  return applyChange(() => fireEvent.changeText(input, text));
}

export async function selectOption(fieldLabel: string, optionLabel: string) {
  await pressControl(fieldLabel);
  await pressControl(optionLabel, 'radio');
}

export async function pickDateTime(fieldLabel: string, value: string) {
  await pressControl(fieldLabel);
  await enterText(`${fieldLabel} picker`, value);
}

export function performAccessibilityAction(name: string, actionName: string, role: Role = 'button') {
  const control = getControl(name, role);
  return applyChange(() => void fireEvent(control, 'accessibilityAction', { nativeEvent: { actionName } }));
}

export function openManualTab() {
  return pressControl('Manual', /^(tab|button)$/);
}
