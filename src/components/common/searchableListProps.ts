/** For a `FlashList` whose rows a search filters. */
export const SEARCHABLE_LIST_PROPS = {
  // By default it holds the visible rows still, which hides a new row above them.
  maintainVisibleContentPosition: { disabled: true },
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'on-drag',
} as const;
