import bold from '../../assets/fonts/Inter-Bold.ttf';
import regular from '../../assets/fonts/Inter-Regular.ttf';
import semiBold from '../../assets/fonts/Inter-SemiBold.ttf';
import icons from '../../assets/fonts/Icons.ttf';

export const FONTS = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  icons: 'Icons',
};

export const FONT_FILES = {
  [FONTS.regular]: regular,
  [FONTS.semiBold]: semiBold,
  [FONTS.bold]: bold,
  [FONTS.icons]: icons,
};

const style = (fontFamily, fontSize, lineHeight) => ({ fontFamily, fontSize, lineHeight });

export const TEXT_VARIANTS = {
  display: style(FONTS.bold, 34, 38),
  figure: style(FONTS.bold, 25, 30),
  heading: style(FONTS.bold, 22, 28),
  title: style(FONTS.bold, 18, 24),
  strong: style(FONTS.semiBold, 16, 22),
  body: style(FONTS.regular, 16, 22),
  label: style(FONTS.semiBold, 14, 20),
  caption: style(FONTS.regular, 14, 20),
  smallLabel: style(FONTS.semiBold, 12, 16),
  small: style(FONTS.regular, 12, 16),
};
