import { useNavigation } from '@react-navigation/native';
import { useRuntime } from '../context/RuntimeContext';

/** Returns a function that leaves the sign-in screens for the Walk tab or an unsaved walk, through any set-up steps. */
export function useEnterApp(): (options: {
  isNewAccount: boolean;
}) => Promise<void> {
  const navigation = useNavigation();
  const { recorder, walkHistory } = useRuntime();

  return async ({ isNewAccount }) => {
    const walkCount = await walkHistory.countGuestWalks();
    const hasUnsavedWalk = recorder.getState().status !== 'idle';
    navigation.reset({
      routes: [
        { name: 'Tabs' },
        ...(hasUnsavedWalk ? [{ name: 'CurrentWalk' as const }] : []),
        ...(walkCount > 0
          ? [{ name: 'GuestWalks' as const, params: { walkCount } }]
          : []),
        ...(isNewAccount ? [{ name: 'VisibilitySetup' as const }] : []),
      ],
    });
  };
}
