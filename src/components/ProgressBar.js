import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { goalsText } from '../strings/goals';
import { themedStyles, useLook } from '../theme';
import { Text } from './Text';

const GLIDE = { transitionProperty: 'width', transitionDuration: 350 };

export function ProgressBar({ percent }) {
  const styles = useStyles();
  const { motion } = useLook();
  return (
    <View style={styles.row}>
      <View style={styles.track}>
        <Animated.View style={[styles.fill, motion && GLIDE, { width: `${percent}%` }]} />
      </View>
      <Text variant="label" style={styles.figure}>
        {goalsText.percent(percent)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, marginTop: 2 },
  track: { flex: 1, borderRadius: 4, backgroundColor: colors.line },
  fill: { height: 7, borderRadius: 4, backgroundColor: colors.progress },
  figure: { minWidth: 40, textAlign: 'right' },
}));
