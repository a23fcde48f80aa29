import serifBold from '../assets/fonts/Fraunces-Bold.ttf';
import serifSemibold from '../assets/fonts/Fraunces-SemiBold.ttf';
import sansBold from '../assets/fonts/PlusJakartaSans-Bold.ttf';
import sansMedium from '../assets/fonts/PlusJakartaSans-Medium.ttf';
import sansRegular from '../assets/fonts/PlusJakartaSans-Regular.ttf';
import sansSemibold from '../assets/fonts/PlusJakartaSans-SemiBold.ttf';
import { FONT_FAMILIES } from '../theme/typography';

const FONT_URLS = {
  [FONT_FAMILIES['serif-bold']]: serifBold,
  [FONT_FAMILIES['serif-semibold']]: serifSemibold,
  [FONT_FAMILIES['sans-bold']]: sansBold,
  [FONT_FAMILIES['sans-medium']]: sansMedium,
  [FONT_FAMILIES['sans-regular']]: sansRegular,
  [FONT_FAMILIES['sans-semibold']]: sansSemibold,
};

/** Registers the fonts that the native projects bundle. */
export async function loadFonts(): Promise<void> {
  const fonts = Object.entries(FONT_URLS).map(([name, url]) => new FontFace(name, `url("${url}")`));
  for (const font of fonts) document.fonts.add(font);
  await Promise.all(fonts.map(font => font.load()));
}
