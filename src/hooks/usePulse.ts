import { useEffect } from 'react';
import {
  cancelAnimation,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

/** Returns a value that alternates between 0 and 1. It is constant under reduced motion. */
export function usePulse(durationMs: number): SharedValue<number> {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: durationMs }), -1, true));
    return () => cancelAnimation(progress);
  }, [progress, durationMs]);

  return progress;
}
