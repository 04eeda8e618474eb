import type { ReactNode, Ref } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

/** What forwardRef returns, as it does for Text and TextInput in react-native-web. */
interface TextComponent {
  render: (props: TextProps, ref: Ref<unknown>) => ReactNode;
}

const DEFAULT_BROWSER_FONT_SIZE = 16;

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  if (fontSize === undefined || props.allowFontScaling === false) return props;
  const factor = Math.min(fontScale, props.maxFontSizeMultiplier ?? Infinity);
  const metrics = { fontSize: fontSize * factor, lineHeight: lineHeight && lineHeight * factor };
  return { ...props, style: [props.style, metrics] };
}

/** Makes the browser's font size setting act like a phone's text size setting. */
export function applyBrowserFontScale(): void {
  const browserFontSize = parseFloat(getComputedStyle(document.documentElement).fontSize);
  const fontScale = browserFontSize / DEFAULT_BROWSER_FONT_SIZE;
  if (fontScale === 1) return;

  Object.assign(Dimensions.get('window'), { fontScale });
  Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));
  for (const component of [Text, TextInput] as unknown as TextComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
  }
}
