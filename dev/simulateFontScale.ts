import { Dimensions } from 'react-native';
import { DEFAULT_FONT_SCALE_CAP, FONT_SCALE_CAPS, TEXT_SIZES } from '../theme/typography';

function createFontScaleCss(fontScale: number): string {
  const scaleSize = (size: number) => `calc(${size}px * var(--font-scale)) !important`;
  return [
    `:root { --font-scale: ${Math.min(fontScale, DEFAULT_FONT_SCALE_CAP)} }`,
    ...FONT_SCALE_CAPS.map(
      cap => `[class~="max-font-scale-${cap}"] { --font-scale: ${Math.min(fontScale, cap)} }`,
    ),
    ...Object.entries(TEXT_SIZES).map(
      ([name, { fontSize, lineHeight }]) =>
        `.text-${name} { font-size: ${scaleSize(fontSize)}; line-height: ${scaleSize(lineHeight)} }`,
    ),
    `input, textarea { font-size: ${scaleSize(TEXT_SIZES.body.fontSize)} }`,
  ].join('\n');
}

/**
 * Stands in for the system's text size setting. react-native-web scales no text, ignores
 * `maxFontSizeMultiplier`, and reports a `fontScale` of 1 after every resize.
 */
export function simulateFontScale(fontScale: number): void {
  const style = document.createElement('style');
  style.textContent = createFontScaleCss(fontScale);
  document.head.append(style);

  const reportFontScale = () => {
    Dimensions.get('window').fontScale = fontScale;
  };
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);
}
