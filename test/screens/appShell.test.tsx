import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Animated } from 'react-native';
import { createFakeRepository } from '../fakes/repository';
import { createCalculationDraft } from '../fixtures/records';
import {
  createSeededRepository,
  openTab,
  openTool,
  pressButton,
  renderApp,
  swipeRow,
} from './appDriver';

test('a render error offers a way back to Home', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  function CrashingWebView() {
    throw new Error('render failed');
  }
  await renderApp({ WebView: CrashingWebView });
  await openTool('Calculator');
  await pressButton('Back to Home');
  consoleError.mockRestore();
  expect(screen.getByRole('heading', { name: 'Tools' })).toBeOnTheScreen();
});

test('unreadable storage shows the empty state', async () => {
  const repository = createFakeRepository();
  repository.shouldFailReads = true;
  await renderApp({ repository });
  await openTab('History');
  expect(screen.getByText('No saved calculations yet')).toBeOnTheScreen();
});

describe.each([
  { isReducedMotion: false, isAnimated: true },
  { isReducedMotion: true, isAnimated: false },
])('with reduced motion $isReducedMotion', ({ isReducedMotion, isAnimated }) => {
  beforeEach(async () => {
    jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValueOnce(isReducedMotion);
    await renderApp({
      repository: await createSeededRepository(store =>
        store.addCalculation(createCalculationDraft()),
      ),
    });
  });

  test(`swipes, sheets and toasts animate: ${isAnimated}`, async () => {
    await openTab('History');
    const timing = jest.spyOn(Animated, 'timing');
    await pressButton('Actions for Trolley');
    await pressButton('Close');
    await swipeRow('Trolley');
    const durations = timing.mock.calls.map(([, config]) => config.duration);
    timing.mockRestore();
    expect(durations.some(duration => duration > 0)).toBe(isAnimated);
  });

  test(`screen transitions animate: ${isAnimated}`, async () => {
    await openTool('Constants');
    const { stackAnimation } = screen.UNSAFE_root.findAll(node => node.props.stackAnimation).at(
      -1,
    ).props;
    expect(stackAnimation !== 'none').toBe(isAnimated);
  });
});
