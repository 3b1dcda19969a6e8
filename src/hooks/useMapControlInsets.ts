import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../styles/theme';

/** Returns the top of a row of controls over a full-screen map, and the top of what is below it. */
export function useMapControlInsets(): {
  controlTop: number;
  contentTop: number;
} {
  const controlTop = useSafeAreaInsets().top + spacing.sm;
  return {
    controlTop,
    contentTop: controlTop + sizes.touchTarget + spacing.sm,
  };
}
