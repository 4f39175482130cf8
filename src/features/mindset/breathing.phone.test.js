import { screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AccessibilityInfo, Animated } from 'react-native';

import { readRows } from '../../../dev/emulatorAdmin.js';
import { renderHome } from '../../../test/support/renderApp.js';
import { openTab, press, setAppState, slideTo } from '../../../test/support/userActions.js';
import { useIsMotionReduced } from '../../hooks/useIsMotionReduced.js';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

// Like the real hook, the mock holds the lock while its component is mounted.
const mockWakeLock = { isHeld: false };
jest.mock('expo-keep-awake', () => ({
  useKeepAwake() {
    require('react').useEffect(() => {
      mockWakeLock.isHeld = true;
      return () => {
        mockWakeLock.isHeld = false;
      };
    }, []);
  },
}));

// The monotonic clock moves only through advanceClock. Timeouts stay real, for the emulators.
const realNow = performance.now;
let nowMs = 0;

function advanceClock(seconds) {
  nowMs += seconds * 1000;
}

beforeEach(() => {
  performance.now = () => nowMs;
  Haptics.impactAsync.mockClear();
  Haptics.selectionAsync.mockClear();
  AccessibilityInfo.announceForAccessibility.mockClear();
});

afterEach(() => {
  performance.now = realNow;
  useIsMotionReduced.setState(false, true);
});

async function openSetup(patternName) {
  const app = await renderHome();
  await openTab('Mindset');
  await press(patternName);
  return app;
}

async function startRun(patternName, minutes) {
  const app = await openSetup(patternName);
  if (minutes) {
    await slideTo('How long?', minutes);
  }
  await press('Start breathing');
  return app;
}

function expectStoredRuns({ account }, expectedRuns) {
  return waitFor(async () =>
    expect(await readRows('breathingRuns', account.userId)).toMatchObject(expectedRuns),
  );
}

test('4-7-8 starts at one minute and ends after an exhale, at 76 seconds', async () => {
  const app = await startRun('4-7-8 breathing');

  advanceClock(75);
  await screen.findByText('0:01 left');
  expect(screen.getByText('Breathe out')).toBeOnTheScreen();
  advanceClock(1);

  expect(await screen.findByText('Nicely done')).toBeOnTheScreen();
  await expectStoredRuns(app, [{ pattern: '478', seconds: 76 }]);
});

test('says that the hold can be dropped after four cycles of 4-7-8', async () => {
  await startRun('4-7-8 breathing', 2);

  advanceClock(75);
  await screen.findByText('0:58 left');
  expect(screen.queryByText(/drop the hold/)).not.toBeOnTheScreen();
  advanceClock(1);

  expect(await screen.findByText(/drop the hold/)).toBeOnTheScreen();
});

test('pauses a three-minute run during 60 seconds in the background, without drift', async () => {
  await startRun('Box breathing', 3);
  advanceClock(10);

  await setAppState('background');
  advanceClock(60);
  await setAppState('active');

  expect(screen.getByText('Paused')).toBeOnTheScreen();
  expect(screen.getByText('3:02 left')).toBeOnTheScreen();
  await press('Resume');
  advanceClock(2);
  expect(await screen.findByText('3:00 left')).toBeOnTheScreen();
});

test('keeps the screen on for five untouched minutes, and releases it on pause', async () => {
  await startRun('Box breathing', 6);

  advanceClock(300);
  await screen.findByText('1:08 left');
  expect(mockWakeLock.isHeld).toBe(true);

  await press('Pause');
  expect(mockWakeLock.isHeld).toBe(false);
});

test('stores one run with the seconds done, after a pause and leaving the screen', async () => {
  const app = await startRun('Box breathing');
  advanceClock(10);
  await press('Pause');
  await press('Resume');
  advanceClock(13.5);

  await press('Close');

  await expectStoredRuns(app, [{ pattern: 'box', seconds: 23 }]);
});

test('stores nothing for a run that is left in its first second', async () => {
  const app = await startRun('Box breathing');
  await press('Close');

  await press('4-7-8 breathing');
  await press('Start breathing');
  advanceClock(5);
  await press('Close');

  await expectStoredRuns(app, [{ pattern: '478', seconds: 5 }]);
});

test('pushes a run that was made offline after reconnecting', async () => {
  const app = await openSetup('Box breathing');
  await app.setOnline(false);
  await press('Start breathing');
  advanceClock(20);
  await press('Pause');
  await press('Finish');
  await press('Done');
  await screen.findByText('Last 7 days: 1 run · 0:20');
  await expectStoredRuns(app, []);

  await app.setOnline(true);

  await expectStoredRuns(app, [{ seconds: 20 }]);
});

test('marks each phase with a haptic effect and an announcement', async () => {
  await startRun('Box breathing');

  for (const cue of ['Hold', 'Breathe out']) {
    advanceClock(4);
    await screen.findByText(cue);
  }

  await waitFor(() => expect(Haptics.impactAsync.mock.calls).toEqual([['heavy'], ['light']]));
  expect(Haptics.selectionAsync).toHaveBeenCalledTimes(1);
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ['Breathe in'],
    ['Hold'],
    ['Breathe out'],
  ]);
});

test('plays no haptic effect when vibration is switched off', async () => {
  await openSetup('Box breathing');

  await press('Vibrate on each phase', 'switch');
  await press('Start breathing');

  expect(screen.getByText('Breathe in')).toBeOnTheScreen();
  expect(Haptics.impactAsync).not.toHaveBeenCalled();
});

test.each([
  [false, [{ duration: 4000, toValue: 1, useNativeDriver: true }]],
  [true, []],
])('with reduced motion %p, starts the animations %j', async (isMotionReduced, expectedConfigs) => {
  await openSetup('Box breathing');
  useIsMotionReduced.setState(isMotionReduced, true);
  const timing = jest.spyOn(Animated, 'timing').mockClear();

  await press('Start breathing');

  expect(timing.mock.calls.map(([, config]) => config)).toMatchObject(expectedConfigs);
});
