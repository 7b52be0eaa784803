import { View } from 'react-native';
import { themedStyles } from '../theme';

export const BAND_HEIGHT = 32;

/** One day's place in a row of days. Checked-in days join into a band that `starts` and `ends`. */
export function RunBand({ filled, starts, ends, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.day, filled && styles.filled, starts && styles.start, ends && styles.end]}>
      {children}
    </View>
  );
}

const ROUND = BAND_HEIGHT / 2;

const useStyles = themedStyles((colors) => ({
  day: {
    height: BAND_HEIGHT,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { backgroundColor: colors.band },
  start: { borderTopLeftRadius: ROUND, borderBottomLeftRadius: ROUND },
  end: { borderTopRightRadius: ROUND, borderBottomRightRadius: ROUND },
}));
