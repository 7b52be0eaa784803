import { View } from 'react-native';
import { CARD_RADIUS, themedStyles } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A `flush` card has no padding, for rows that reach its edges. With `onPress` it is a button. */
export function Card({ flush, style, ...rest }) {
  const styles = useStyles();
  const Surface = rest.onPress ? Touchable : View;
  return <Surface {...rest} style={[styles.card, !flush && styles.padded, style]} />;
}

/** One row's share of a card that a virtualised list draws row by row. */
export function CardSlice({ first, last, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.slice, first && styles.first, last && styles.last]}>
      {!first && <Rule />}
      {children}
    </View>
  );
}

export function Rule() {
  return <View style={useStyles().rule} />;
}

export function SectionTitle({ children }) {
  return (
    <Text role="heading" aria-level={2} variant="label" tone="muted" style={useStyles().title}>
      {children}
    </Text>
  );
}

const CARD_GAP = 10;

const useStyles = themedStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: CARD_RADIUS,
    marginBottom: CARD_GAP,
    overflow: 'hidden',
  },
  padded: { padding: 14 },
  slice: { backgroundColor: colors.card, overflow: 'hidden' },
  first: { borderTopLeftRadius: CARD_RADIUS, borderTopRightRadius: CARD_RADIUS },
  last: {
    borderBottomLeftRadius: CARD_RADIUS,
    borderBottomRightRadius: CARD_RADIUS,
    marginBottom: CARD_GAP,
  },
  rule: { height: 1, marginHorizontal: 14, backgroundColor: colors.line },
  title: { marginHorizontal: 4, marginVertical: 6 },
}));
