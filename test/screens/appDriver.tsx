// Drives the whole app on React Native's own components, with fake services and fake timers.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { createStore } from '../../src/api/storage';
import { App } from '../../src/App';
import { createFakeClipboard } from '../fakes/clipboard';
import { createFakeLinkOpener } from '../fakes/linkOpener';
import { createFakeRepository } from '../fakes/repository';
import { FakeWebView } from '../fakes/WebView';

/** Advances the fake clock, and flushes the promises and renders that follow. */
export async function advanceTime(milliseconds = 0) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export async function renderApp(serviceOverrides = {}) {
  const services = {
    repository: createFakeRepository(),
    linkOpener: createFakeLinkOpener(),
    clipboard: createFakeClipboard(),
    getDecimalSeparator: () => '.',
    useFontScale: () => 1,
    WebView: FakeWebView,
    ...serviceOverrides,
  };
  render(<App services={services} />);
  await advanceTime();
  return services;
}

export async function restartApp(services) {
  screen.unmount();
  await renderApp(services);
}

/** Returns a repository that holds what `writeRecords(store)` saved. */
export async function createSeededRepository(writeRecords) {
  const repository = createFakeRepository();
  const store = createStore(repository);
  await store.load();
  await writeRecords(store);
  return repository;
}

export async function readUserData(repository) {
  const store = createStore(repository);
  await store.load();
  return store.getState();
}

export async function dispatchEvent(element, eventName, ...eventArguments) {
  fireEvent(element, eventName, ...eventArguments);
  await advanceTime();
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}

export async function pressButton(name) {
  await dispatchEvent(getButton(name), 'press');
}

export async function longPressButton(name) {
  await dispatchEvent(getButton(name), 'longPress');
}

export async function runAccessibilityAction(element, actionName) {
  await dispatchEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
}

export async function selectRadio(name) {
  await dispatchEvent(screen.getByRole('radio', { name }), 'press');
}

export async function openTool(label) {
  await dispatchEvent(screen.getByLabelText(new RegExp(`^${label}, (?!recent)`)), 'press');
}

/** Tabs are buttons on iOS and tabs on Android, so this finds them by label. */
export async function openTab(name) {
  await dispatchEvent(screen.getByLabelText(name), 'press');
}

export function getField(label) {
  return screen.getAllByLabelText(label).find(element => element.type === 'TextInput');
}

export async function focusField(label) {
  await dispatchEvent(getField(label), 'focus');
}

export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await focusField(label);
    await dispatchEvent(getField(label), 'changeText', text);
  }
}

export async function typeQuery(query) {
  await dispatchEvent(screen.getByRole('searchbox'), 'changeText', query);
  // Runs the timer that builds the search index.
  await advanceTime(1000);
}

/** Launches the app, searches Home for `query` and presses the first result. */
export async function openFirstResult(query) {
  await renderApp();
  await typeQuery(query);
  const [firstResult] = screen.getAllByRole('button', { name: /^(?!Clear text)\w/ });
  await dispatchEvent(firstResult, 'press');
}

export async function swipeRow(title, translationX = -200) {
  const gesture = createGestureController(`swipe-${title}`);
  act(() => {
    gesture.begin();
    gesture.activate();
    gesture.update({ translationX });
    gesture.end({ translationX });
  });
  await advanceTime();
}

/** Returns the WebView of the top screen. */
export function getWebView() {
  return screen.getAllByTestId('webview', { includeHiddenElements: true }).at(-1);
}

/** Returns the last message that the app posted to the page of the top screen. */
export function getLastPageMessage() {
  return getWebView().props.postedMessages.at(-1);
}
