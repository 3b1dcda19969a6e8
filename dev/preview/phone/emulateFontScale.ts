import type { ForwardRefRenderFunction } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from 'react-native';
import { useStoreSelector } from '../../../src/hooks/useStore';
import type { ReadableStore } from '../../../src/utils/store';
import type { PhoneSettings } from './phoneSettings';

interface ForwardRefComponent {
  render: ForwardRefRenderFunction<unknown, TextProps>;
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  if (scale === 1 || props.allowFontScaling === false) {
    return props;
  }
  const { fontSize, lineHeight } = StyleSheet.flatten([props.style]);
  const scaledStyle = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/**
 * Applies the `fontScale` setting as a phone does. react-native-web has no font
 * scaling, so this wraps its text components and overwrites its constant scale.
 */
export function emulateFontScale(settings: ReadableStore<PhoneSettings>): void {
  for (const component of [
    Text,
    TextInput,
  ] as unknown as ForwardRefComponent[]) {
    const renderUnscaled = component.render;
    component.render = function useScaledText(props, ref) {
      const fontScale = useStoreSelector(settings, state => state.fontScale);
      return renderUnscaled(scaleTextProps(props, fontScale), ref);
    };
  }

  function updateDimensions(): void {
    Dimensions.get('window').fontScale = settings.getState().fontScale;
  }
  updateDimensions();
  Dimensions.addEventListener('change', updateDimensions);
  settings.subscribe(() => {
    if (Dimensions.get('window').fontScale !== settings.getState().fontScale) {
      window.visualViewport?.dispatchEvent(new Event('resize'));
    }
  });
}
