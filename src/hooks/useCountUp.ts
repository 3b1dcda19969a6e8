import { useEffect, useState } from 'react';
import {
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const DURATION_MS = 700;

/** Returns an integer that rises from `initialCount` to `target`, at once under reduced motion. */
export function useCountUp(initialCount: number, target: number): number {
  const [count, setCount] = useState(initialCount);
  const animatedCount = useSharedValue(initialCount);

  useEffect(() => {
    animatedCount.set(
      withTiming(target, {
        duration: DURATION_MS,
        easing: Easing.out(Easing.quad),
      }),
    );
  }, [animatedCount, target]);

  useAnimatedReaction(
    () => Math.round(animatedCount.get()),
    (nextCount, previousCount) => {
      if (nextCount !== previousCount) {
        scheduleOnRN(setCount, nextCount);
      }
    },
  );

  return count;
}
