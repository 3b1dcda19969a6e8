import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Divider } from './Divider';

interface RowGroupProps {
  title?: string;
  children: ReactNode;
}

/** A card of rows separated by dividers, under an optional heading. */
export function RowGroup({ title, children }: RowGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {title !== undefined && (
        <AppText role="heading" variant="subheading" style={styles.title}>
          {title}
        </AppText>
      )}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginVertical: spacing.sm },
  card: { gap: 0, paddingVertical: 0 },
});
