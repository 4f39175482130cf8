import { createBreathingTimer } from './createBreathingTimer.js';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startTimer(options) {
  const timer = createBreathingTimer({ durationSeconds: 608, ...options });
  timer.start();
  return timer;
}

test('finishes exactly at durationSeconds', () => {
  const timer = startTimer();

  jest.advanceTimersByTime(607_999);
  expect(timer.state.getState()).toEqual({ status: 'running', elapsedSeconds: 607 });
  jest.advanceTimersByTime(1);
  expect(timer.state.getState()).toEqual({ status: 'finished', elapsedSeconds: 608 });
});

test('does not accumulate the delay of late timeouts', () => {
  let blockedMs = 0;
  const getNowMs = () => performance.now() + blockedMs;
  const timer = startTimer({ getNowMs });
  const startMs = getNowMs();

  while (timer.state.getState().status === 'running') {
    blockedMs += 40;
    jest.advanceTimersToNextTimer();
  }

  expect(getNowMs() - startMs).toBe(608_040);
});

test('ignores a change of the wall clock', () => {
  const timer = startTimer();

  jest.setSystemTime(Date.now() + 3_600_000);
  jest.advanceTimersByTime(5000);

  expect(timer.state.getState().elapsedSeconds).toBe(5);
});

test('excludes paused time and keeps the fraction of a second', () => {
  const timer = startTimer();

  jest.advanceTimersByTime(2600);
  timer.pause();
  jest.advanceTimersByTime(60_000);
  timer.start();
  jest.advanceTimersByTime(400);

  expect(timer.state.getState()).toEqual({ status: 'running', elapsedSeconds: 3 });
});

test('a second start does not reset the clock', () => {
  const timer = startTimer();

  jest.advanceTimersByTime(2500);
  timer.start();

  expect(timer.getElapsedMs()).toBe(2500);
});

test('a run that is finished early keeps its seconds and cannot restart', () => {
  const timer = startTimer();

  jest.advanceTimersByTime(23_900);
  timer.finish();
  timer.start();
  jest.advanceTimersByTime(5000);

  expect(timer.state.getState()).toEqual({ status: 'finished', elapsedSeconds: 23 });
});

test('changes state once a second', () => {
  const timer = startTimer();
  const listener = jest.fn();
  timer.state.subscribe(listener);

  jest.runAllTimers();

  expect(listener).toHaveBeenCalledTimes(608);
});
