import { useNavigation } from '@react-navigation/native';
import { useRuntime } from '../context/RuntimeContext';

/** Returns a function that leaves the sign-in screens for the Walk tab, through any set-up steps. */
export function useEnterApp(): (options: {
  isNewAccount: boolean;
}) => Promise<void> {
  const navigation = useNavigation();
  const { walkHistory } = useRuntime();

  return async ({ isNewAccount }) => {
    const walkCount = await walkHistory.countGuestWalks();
    navigation.reset({
      routes: [
        { name: 'Tabs' },
        ...(walkCount > 0
          ? [{ name: 'GuestWalks' as const, params: { walkCount } }]
          : []),
        ...(isNewAccount ? [{ name: 'VisibilitySetup' as const }] : []),
      ],
    });
  };
}
