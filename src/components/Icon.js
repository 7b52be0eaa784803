import { StyleSheet, Text } from 'react-native';
import codePoints from '../../assets/fonts/icons.json';
import { FONTS } from '../theme/type';
import { useTones } from './Text';

/** A decoration: whatever holds it carries the screen-reader name. */
export function Icon({ name, size = 'large', tone = 'muted', style }) {
  return (
    <Text aria-hidden allowFontScaling={false} style={[sizes[size], useTones()[tone], style]}>
      {String.fromCodePoint(codePoints[name])}
    </Text>
  );
}

const square = (side) => ({
  fontFamily: FONTS.icons,
  fontSize: side,
  lineHeight: side,
  width: side,
  flexShrink: 0,
  includeFontPadding: false,
});

const sizes = StyleSheet.create({
  speck: square(9),
  mark: square(13),
  small: square(16),
  medium: square(20),
  large: square(24),
  mood: square(30),
  hero: square(40),
});
