import type { ReactElement } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

type ForwardRefComponent = { render(props: TextProps, ref: unknown): ReactElement };

/** react-native-web ignores the system's text size, so this scales text the way React Native does on a phone. */
export function simulateFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;

  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) => {
      const scale = props.allowFontScaling === false ? 1 : Math.min(fontScale, props.maxFontSizeMultiplier ?? Infinity);
      const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
      const scaledStyle = { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
      return render({ ...props, style: [props.style, scaledStyle] }, ref);
    };
  }
}
