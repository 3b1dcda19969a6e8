import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { createStylesHook } from '../../context/ThemeContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { sizes, spacing } from '../../styles/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A smaller overflow or offset hides only padding. */
const MIN_SCROLL_DISTANCE = spacing.xl;
const PAGE_SCROLL_FRACTION = 0.7;

interface ScrollHint {
  /** For the scroll view. */
  scrollProps: Required<
    Pick<
      ScrollViewProps,
      'persistentScrollbar' | 'onLayout' | 'onContentSizeChange' | 'onScroll'
    >
  >;
  /** Follows the scroll view, in a parent of the same size. */
  arrow: ReactNode;
}

/** With large text, an arrow shows that there is more, until the view is scrolled. */
export function useScrollHint(
  scrollToOffset: (offsetY: number) => void,
): ScrollHint {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const [isAtTop, setIsAtTop] = useState(true);
  const hasOverflow = contentHeight - viewportHeight > MIN_SCROLL_DISTANCE;

  return {
    scrollProps: {
      persistentScrollbar: true,
      onLayout: ({ nativeEvent }) =>
        setViewportHeight(nativeEvent.layout.height),
      // A list's height changes as it scrolls, which must not render it again at other text sizes.
      onContentSizeChange: (_, height) =>
        setContentHeight(isLargeText ? height : 0),
      onScroll: ({ nativeEvent }) =>
        setIsAtTop(nativeEvent.contentOffset.y < MIN_SCROLL_DISTANCE),
    },
    arrow: isLargeText && hasOverflow && isAtTop && (
      <Touchable
        accessibilityLabel={t('common.scrollDown')}
        onPress={() => scrollToOffset(viewportHeight * PAGE_SCROLL_FRACTION)}
        style={styles.button}
      >
        <View style={styles.bar}>
          <Icon name="arrow-down" color="primary" />
        </View>
      </Touchable>
    ),
  };
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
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
