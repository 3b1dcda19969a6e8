import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { RowList } from './RowList';

interface RowGroupProps {
  title?: string;
  children: ReactNode;
}

/** A card of rows, under an optional heading. */
export function RowGroup({ title, children }: RowGroupProps): ReactElement {
  return (
    <View>
      {title !== undefined && (
        <AppText role="heading" variant="subheading" style={styles.title}>
          {title}
        </AppText>
      )}
      <Card style={styles.card}>
        <RowList>{children}</RowList>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginVertical: spacing.sm },
  card: { paddingVertical: 0 },
});
