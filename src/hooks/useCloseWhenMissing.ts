import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Closes a screen whose subject `isMissing`, as soon as that screen has focus. */
export function useCloseWhenMissing(isMissing: boolean): void {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      if (isMissing) {
        navigation.goBack();
      }
    }, [isMissing, navigation]),
  );
}
