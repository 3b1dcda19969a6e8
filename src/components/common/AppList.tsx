import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { useRef, type ReactElement, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScrollHint } from './useScrollHint';

/** By default the list holds the visible rows still, which hides a new row above them. */
const UNANCHORED = { disabled: true };

interface AppListProps<Item> extends FlashListProps<Item> {
  listRef?: RefObject<FlashListRef<Item> | null>;
}

/** A list of any length with a scroll hint. It stays usable under a search field's keyboard. */
export function AppList<Item>({
  listRef,
  ...listProps
}: AppListProps<Item>): ReactElement {
  const ownRef = useRef<FlashListRef<Item>>(null);
  const ref = listRef ?? ownRef;
  const { scrollProps, arrow } = useScrollHint(offset =>
    ref.current?.scrollToOffset({ offset, animated: true }),
  );

  return (
    <View style={styles.container}>
      <FlashList
        ref={ref}
        maintainVisibleContentPosition={UNANCHORED}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        {...scrollProps}
        {...listProps}
      />
      {arrow}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
