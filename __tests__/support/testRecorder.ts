import alea from 'alea';
import { createFakeServices } from '../../dev/standIns';
import { applyOffset } from '../../src/domain/geometry';
import { createRecorder } from '../../src/recording/createRecorder';
import { GALWAY, generateLineFixes } from './walkBuilders';
import { flushPromises } from './flushPromises';

/** Returns a seeded source of standard normal values (Box-Muller). */
function createGaussianSource(seed) {
  const generateUniform = alea(seed);
  return () =>
    Math.sqrt(-2 * Math.log(generateUniform())) *
    Math.cos(2 * Math.PI * generateUniform());
}

/** Returns a source of position errors: drift with a 40 s correlation time, plus jitter. */
export function createNoiseSource({ seed = 1, driftM = 3, jitterM = 1 } = {}) {
  const generateGaussian = createGaussianSource(seed);
  const drift = { x: 0, y: 0 };
  return intervalSeconds => {
    const correlation = Math.exp(-intervalSeconds / 40);
    const [x, y] = ['x', 'y'].map(axis => {
      drift[axis] =
        correlation * drift[axis] +
        driftM * Math.sqrt(1 - correlation ** 2) * generateGaussian();
      return drift[axis] + jitterM * generateGaussian();
    });
    return { x, y };
  };
}

/** Moves a simulated phone, advancing its clock and emitting its fixes. */
function createMotionSimulator({ clock, location }, start = GALWAY) {
  let position = start;
  let gpsOffsetMs = 0;

  function emitFix(overrides = {}) {
    location.emitFix({
      ...position,
      timeMs: clock.getTimeMs() + gpsOffsetMs,
      accuracyM: 5,
      speedMps: null,
      ...overrides,
    });
  }

  function shiftPosition(distanceM, bearingDegrees = 0) {
    const bearing = (bearingDegrees * Math.PI) / 180;
    position = applyOffset(position, {
      x: distanceM * Math.sin(bearing),
      y: distanceM * Math.cos(bearing),
    });
  }

  return {
    emitFix,
    shiftPosition,
    getPosition: () => position,
    shiftGpsTime(durationMs) {
      gpsOffsetMs += durationMs;
    },
    /** Changes the phone's clock while GPS time continues. */
    shiftPhoneTime(durationMs) {
      clock.advanceMs(durationMs);
      gpsOffsetMs -= durationMs;
    },
    /** Emits the fixes of a walk north at 1 m/s together, after its last second. */
    emitLateFixes(durationSeconds) {
      const fixes = generateLineFixes({
        start: position,
        startMs: clock.getTimeMs(),
        durationSeconds,
        speedMps: 1,
      });
      clock.advanceMs(durationSeconds * 1000);
      fixes.slice(1).forEach(location.emitFix);
    },
    /** Emits a fix now and after each interval. The default is north at 1 m/s. */
    simulateMotion({
      seconds,
      speedMps = 1,
      bearingDegrees = 0,
      intervalSeconds = 1,
      generateNoise = () => ({ x: 0, y: 0 }),
      fix = {},
    }) {
      for (let elapsed = 0; elapsed <= seconds; elapsed += intervalSeconds) {
        if (elapsed > 0) {
          clock.advanceMs(intervalSeconds * 1000);
          shiftPosition(speedMps * intervalSeconds, bearingDegrees);
        }
        emitFix({
          ...applyOffset(position, generateNoise(intervalSeconds)),
          ...fix,
        });
      }
    },
  };
}

/** Use with fake timers, because an active recorder holds a timeout. */
export function createTestRecorder({ start = GALWAY, ...overrides } = {}) {
  const services = createFakeServices(overrides);
  const onSaveWalk = jest.fn(async () => {});
  const recorder = createRecorder({ services, onSaveWalk });

  return {
    ...services,
    ...createMotionSimulator(services, start),
    services,
    recorder,
    onSaveWalk,
    async finishWalk() {
      await recorder.finishWalk();
      return recorder.getState().walk;
    },
  };
}

export async function startTestWalk(overrides = {}) {
  const context = createTestRecorder(overrides);
  await context.recorder.startWalk();
  return context;
}

export async function recordMotions(...motions) {
  const { simulateMotion, finishWalk } = await startTestWalk();
  motions.forEach(simulateMotion);
  return finishWalk();
}

/** Simulates a process kill: only the storage and the clock carry over. */
export async function relaunchRecorder({ storage, clock }, overrides = {}) {
  await flushPromises();
  jest.clearAllTimers();
  const context = createTestRecorder({ storage, clock, ...overrides });
  await context.recorder.restoreWalk();
  return context;
}

export function expectBetween(value, minimum, maximum) {
  expect(value).toBeGreaterThanOrEqual(minimum);
  expect(value).toBeLessThanOrEqual(maximum);
}
