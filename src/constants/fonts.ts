import bold from '../../assets/fonts/NotoSansArabic-Bold.ttf';
import regular from '../../assets/fonts/NotoSansArabic-Regular.ttf';
import semibold from '../../assets/fonts/NotoSansArabic-SemiBold.ttf';

/** One family per weight: with `fontWeight`, Android falls back to the system font. */
export const FONT_FAMILY = {
  regular: 'NotoSansArabic-Regular',
  semibold: 'NotoSansArabic-SemiBold',
  bold: 'NotoSansArabic-Bold',
} as const;

export const FONT_SOURCES: Record<string, number> = {
  [FONT_FAMILY.regular]: regular,
  [FONT_FAMILY.semibold]: semibold,
  [FONT_FAMILY.bold]: bold,
};
