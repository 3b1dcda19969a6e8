import { useRef, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useScrollHint } from './useScrollHint';

type ScrollAreaProps = Pick<
  ScrollViewProps,
  'children' | 'contentContainerStyle'
> & { onOffsetChange?(offsetY: number): void };

/** A vertical scroll view with a scroll hint. */
export function ScrollArea({
  onOffsetChange,
  ...scrollViewProps
}: ScrollAreaProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const { scrollProps, arrow } = useScrollHint(y =>
    scrollViewRef.current?.scrollTo({ y }),
  );

  return (
    <View style={styles.area}>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={100}
        {...scrollProps}
        onScroll={event => {
          scrollProps.onScroll(event);
          onOffsetChange?.(event.nativeEvent.contentOffset.y);
        }}
        {...scrollViewProps}
      />
      {arrow}
    </View>
  );
}

const styles = StyleSheet.create({ area: { flexGrow: 1, flexShrink: 1 } });
