import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { App } from '@/App';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import type { Translation } from '@/domain/translation';
import { deviceServices } from '@/services/services';
import { writeRecordChanges, writeSettings } from '@/services/storage';

import { nativeEvents } from './nativeModules';
import { createFakeApi } from '../../dev/fakeApi';

export const HINDI_GREETING = 'नमस्ते, आप कैसे हैं?';
export const GUJARATI_GREETING = 'નમસ્તે, તમે કેમ છો?';

interface StoredData {
  settings?: Partial<Settings>;
  records?: Translation[];
}

/** Renders the app on the fake API, and returns that API with a spy on each call. */
export async function launchApp({ settings, records = [] }: StoredData = {}) {
  if (settings) await writeSettings({ ...DEFAULT_SETTINGS, ...settings });
  await writeRecordChanges([], records);
  const fakeApi = createFakeApi();
  const api = {
    setBehavior: fakeApi.setBehavior,
    translateText: jest.fn(fakeApi.translateText),
    listAlternatives: jest.fn(fakeApi.listAlternatives),
    transcribeAudio: jest.fn(fakeApi.transcribeAudio),
  };
  await render(<App services={{ ...deviceServices, api }} />);
  await advanceTime(0);
  return api;
}

export async function restartApp() {
  await screen.unmount();
  await launchApp();
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export async function pressControl(role: string, name: string | RegExp) {
  await userEvent.press(screen.getByRole(role, { name }));
}

export async function pressButton(name: string | RegExp) {
  await pressControl('button', name);
}

export async function openTab(name: string) {
  await pressControl('tab', name);
}

export function getInput() {
  return screen.getByLabelText('Text to translate');
}

/** Sets the whole value at once, as the system's paste menu does. */
export async function setInput(text: string) {
  await fireEvent.changeText(getInput(), text);
}

/** Appends one character at a time to the value that the input shows. */
export async function typeText(text: string) {
  for (const character of text) await setInput(getInput().props.value + character);
}

export async function translateText(text = HINDI_GREETING) {
  await setInput(text);
  await pressButton('Translate');
}

export async function launchWithResult(storedData?: StoredData) {
  const api = await launchApp(storedData);
  await translateText();
  return api;
}

export function queryOutput() {
  return screen.queryByTestId('output-text');
}

export function queryRows() {
  return screen.queryAllByHintText('Opens in Translate');
}

export async function recordSpeech(durationMs = 1000) {
  await pressButton('Voice input');
  await advanceTime(durationMs);
  await pressButton('Stop');
}

export async function setSlider(label: string, value: number) {
  await fireEvent(screen.getByLabelText(label), 'valueChange', value * 10);
}

export async function setConnectivity(isConnected: boolean) {
  await act(() => nativeEvents.emit('connectivity', { isConnected }));
}

export async function setAppState(appState: AppStateStatus) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(() => calls.forEach(([, listener]) => listener(appState)));
}

/** Returns a response that ignores abort signals, as one already in transit does. */
export function createDeferredResponse<Value>() {
  let resolvePromise: (value: Value) => void;
  const promise = new Promise<Value>((resolve) => (resolvePromise = resolve));
  return { promise, resolve: (value: Value) => act(() => resolvePromise(value)) };
}
