import { useNavigation } from '@react-navigation/native';
import { useRuntime } from '../context/RuntimeContext';
import type { AppRuntime } from '../createAppRuntime';

async function isPrimerRequired({
  services: { permissions },
  preferences,
}: AppRuntime): Promise<boolean> {
  if ((await permissions.checkLocationAccess()) !== 'granted') {
    return true;
  }
  // The optional permissions are requested once.
  if (preferences.getState().hasCompletedPrimer) {
    return false;
  }
  return (
    (await permissions.canRequestBackgroundLocation()) ||
    !(await permissions.checkNotificationAccess('walk'))
  );
}

/** Returns a function that starts a walk, or opens the primer when a permission is missing. */
export function useStartWalk(): (focus: string | null) => Promise<void> {
  const runtime = useRuntime();
  const navigation = useNavigation();

  return async focus => {
    if (await isPrimerRequired(runtime)) {
      navigation.navigate('LocationPrimer', { focus });
      return;
    }
    await runtime.recorder.startWalk(focus);
    runtime.services.playHaptic('start');
    navigation.navigate('CurrentWalk');
  };
}
