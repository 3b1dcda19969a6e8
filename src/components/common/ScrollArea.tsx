import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { createStylesHook } from '../../context/ThemeContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { sizes, spacing } from '../../styles/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A smaller overflow or offset hides only padding. */
const MIN_SCROLL_DISTANCE = spacing.xl;
const PAGE_SCROLL_FRACTION = 0.7;

type ScrollAreaProps = Pick<
  ScrollViewProps,
  'children' | 'contentContainerStyle'
> & { onOffsetChange?(offsetY: number): void };

/** A vertical scroll view. With large text, an arrow shows that there is more, until it is scrolled. */
export function ScrollArea({
  onOffsetChange,
  ...scrollViewProps
}: ScrollAreaProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const [isAtTop, setIsAtTop] = useState(true);
  const hasOverflow = contentHeight - viewportHeight > MIN_SCROLL_DISTANCE;

  return (
    <View style={styles.area}>
      <ScrollView
        ref={scrollViewRef}
        persistentScrollbar
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={100}
        onLayout={({ nativeEvent }) =>
          setViewportHeight(nativeEvent.layout.height)
        }
        onContentSizeChange={(_, height) => setContentHeight(height)}
        onScroll={({ nativeEvent }) => {
          setIsAtTop(nativeEvent.contentOffset.y < MIN_SCROLL_DISTANCE);
          onOffsetChange?.(nativeEvent.contentOffset.y);
        }}
        {...scrollViewProps}
      />
      {isLargeText && hasOverflow && isAtTop && (
        <Touchable
          accessibilityLabel={t('common.scrollDown')}
          onPress={() =>
            scrollViewRef.current?.scrollTo({
              y: viewportHeight * PAGE_SCROLL_FRACTION,
            })
          }
          style={styles.button}
        >
          <View style={styles.bar}>
            <Icon name="arrow-down" color="primary" />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    area: { flexGrow: 1, flexShrink: 1 },
    button: {
      position: 'absolute',
      left: 0,
      right: 0,
      bottom: 0,
      height: sizes.touchTarget,
      justifyContent: 'flex-end',
    },
    // It spans the width, so that it reads as the content's edge and sits on no control.
    bar: {
      alignItems: 'center',
      paddingVertical: spacing.xs,
      backgroundColor: colors.primaryContainer,
    },
  }),
);
