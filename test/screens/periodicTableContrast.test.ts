import { ELEMENT_CATEGORIES } from '../../src/api/catalog';
import { createTheme } from '../../src/components/theme/theme';
import { getCellColors } from '../../src/screens/elements/cellEmphasis';

/** The relative luminance of a `#RRGGBB` colour, as WCAG 2 defines it. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map(hexDigits => {
    const channel = parseInt(hexDigits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(foreground, background) {
  const ratio = (getLuminance(foreground) + 0.05) / (getLuminance(background) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

describe.each(['light', 'dark'])('in the %s theme', scheme => {
  const theme = createTheme({ isDark: scheme === 'dark', fontScale: 1, isReducedMotion: false });

  test.each(['normal', 'highlighted', 'muted'])(
    '%s cells have a text contrast of 4.5:1',
    emphasis => {
      const ratios = ELEMENT_CATEGORIES.flatMap(category => {
        const { fill, symbol, caption } = getCellColors(theme, category, emphasis);
        return [getContrastRatio(symbol, fill), getContrastRatio(caption, fill)];
      });
      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
    },
  );
});
