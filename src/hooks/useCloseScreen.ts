import { useNavigation } from '@react-navigation/native';

/** Returns `goBack` for the end of a slow action. It does nothing once the user has left the screen. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
