import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface ErrorTextProps {
  message: string | undefined;
}

export function ErrorText({ message }: ErrorTextProps): ReactElement | null {
  useAnnouncement(message);

  if (!message) {
    return null;
  }
  return (
    <View style={styles.row}>
      <Icon name="alert-circle-outline" color="error" size={20} />
      <AppText
        role="alert"
        variant="caption"
        color="error"
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  message: { flex: 1 },
});
