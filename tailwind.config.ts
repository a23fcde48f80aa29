import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from './theme/colors';
import { MAX_CONTENT_WIDTH } from './theme/layout';
import { FONT_FAMILIES, TEXT_SIZES } from './theme/typography';

function createColorVariables(colors: ThemeColors): Record<string, string> {
  return Object.fromEntries(Object.entries(colors).map(([token, value]) => [`--${token}`, value]));
}

export default {
  content: ['./App.tsx', './{components,contexts,dev,hooks,navigation,screens}/**/*.{ts,tsx}'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset has no module typings
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      colors: Object.fromEntries(
        Object.keys(LIGHT_COLORS).map(token => [token, `var(--${token})`]),
      ),
      fontFamily: FONT_FAMILIES,
      fontSize: Object.fromEntries(
        Object.entries(TEXT_SIZES).map(([name, { fontSize, lineHeight }]) => [
          name,
          [`${fontSize}px`, `${lineHeight}px`] as [string, string],
        ]),
      ),
      borderRadius: { card: '20px', input: '14px', sheet: '28px' },
      maxWidth: { content: `${MAX_CONTENT_WIDTH}px` },
    },
  },
  plugins: [
    plugin(api => {
      api.addBase({
        ':root': createColorVariables(LIGHT_COLORS),
        '@media (prefers-color-scheme: dark)': { ':root': createColorVariables(DARK_COLORS) },
      });
    }),
  ],
} satisfies Config;
