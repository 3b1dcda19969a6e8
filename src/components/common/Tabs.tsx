import type { ComponentProps, ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import { Touchable } from './Touchable';

/** React Native gives `tab` and `tablist` no iOS trait. There, tabs are buttons in a `tabbar`. */
const ROLE_PROPS = {
  android: { list: { role: 'tablist' }, tab: { role: 'tab' } },
  ios: { list: { accessibilityRole: 'tabbar' }, tab: { role: 'button' } },
} as const;

export function TabList(viewProps: ViewProps): ReactElement {
  const { platform } = useRuntime().services;
  return (
    <View collapsable={false} {...ROLE_PROPS[platform].list} {...viewProps} />
  );
}

interface TabProps extends ComponentProps<typeof Touchable> {
  isSelected: boolean;
}

export function Tab({ isSelected, ...touchableProps }: TabProps): ReactElement {
  const { platform } = useRuntime().services;
  return (
    <Touchable
      {...ROLE_PROPS[platform].tab}
      aria-selected={isSelected}
      {...touchableProps}
    />
  );
}
