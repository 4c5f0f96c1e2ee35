import { createContext, useContext, type ReactNode } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
  type TextStyle,
} from 'react-native';

type ScalingProps = Pick<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier'>;

/** What `React.forwardRef` returns, which react-native-web's `Text` and `TextInput` are. */
interface ForwardRefComponent {
  render(props: TextProps, ref: unknown): ReactNode;
}

/** In a row, a phone's text does not shrink by default, and wraps at its parent's width. */
const PHONE_TEXT_LAYOUT = { flexShrink: 0, maxWidth: '100%' } as const;

/** On a phone, nested text inherits these props from the text around it. */
const ScalingContext = createContext<ScalingProps>({});

function getMultiplier(fontScale: number, scaling: ScalingProps): number {
  if (scaling.allowFontScaling === false) return 1;
  return Math.min(fontScale, scaling.maxFontSizeMultiplier || Infinity);
}

/** react-native-web discards the scaling props, so they are applied before it renders. */
function scaleComponent(component: unknown, fontScale: number, baseStyle?: TextStyle): void {
  const forwardRefComponent = component as ForwardRefComponent;
  const { render } = forwardRefComponent;
  forwardRefComponent.render = function ScaledText(props, ref) {
    const inherited = useContext(ScalingContext);
    const scaling = {
      allowFontScaling: props.allowFontScaling ?? inherited.allowFontScaling,
      maxFontSizeMultiplier: props.maxFontSizeMultiplier ?? inherited.maxFontSizeMultiplier,
    };
    const multiplier = getMultiplier(fontScale, scaling);
    const { fontSize, lineHeight } = StyleSheet.flatten([props.style]);
    const scaledStyle = {
      ...(fontSize && { fontSize: fontSize * multiplier }),
      ...(lineHeight && { lineHeight: lineHeight * multiplier }),
    };
    return (
      <ScalingContext value={scaling}>
        {render({ ...props, style: [baseStyle, props.style, scaledStyle] }, ref)}
      </ScalingContext>
    );
  };
}

/** Emulates a phone's text size setting, which react-native-web lacks. Call it before rendering. */
export function emulateFontScale(fontScale: number): void {
  function reportFontScale(): void {
    Dimensions.get('window').fontScale = fontScale;
  }
  reportFontScale();
  // A resize resets the scale. This listener is the first, so it runs before those of the hooks.
  Dimensions.addEventListener('change', reportFontScale);

  scaleComponent(Text, fontScale, PHONE_TEXT_LAYOUT);
  scaleComponent(TextInput, fontScale);
}
