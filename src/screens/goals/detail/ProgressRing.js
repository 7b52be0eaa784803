import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { Text } from '../../../components/Text';
import { detailText, goalsText } from '../../../strings/goals';
import { layout, themedStyles, useLook } from '../../../theme';

const SIZE = 108;
const HALF = SIZE / 2;
const THICKNESS = 10;
const TEXT_SCALE = 1.15;

/** A window on one half of the ring, into which a half disc turns from `start` degrees on. */
function HalfRing({ degrees, start }) {
  const styles = useStyles();
  const turn = useAnimatedStyle(() => ({
    transform: [{ rotate: `${Math.min(Math.max(degrees.value, start), start + 180)}deg` }],
  }));
  const isRight = start === 0;
  return (
    <View style={[styles.window, isRight && styles.rightWindow]}>
      <Animated.View style={[styles.turntable, isRight && styles.rightTurntable, turn]}>
        <View style={styles.halfDisc} />
      </Animated.View>
    </View>
  );
}

export function ProgressRing({ percent, caption }) {
  const styles = useStyles();
  const { motion } = useLook();
  const degrees = useDerivedValue(() =>
    motion ? withTiming(percent * 3.6, { duration: 450 }) : percent * 3.6,
  );
  return (
    <View
      accessible
      role="progressbar"
      aria-label={detailText.progress}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[layout.centered, styles.track]}
    >
      <HalfRing degrees={degrees} start={0} />
      <HalfRing degrees={degrees} start={180} />
      <View style={[layout.centered, styles.hole]}>
        <Text variant="figure" maxFontSizeMultiplier={TEXT_SCALE}>
          {goalsText.percent(percent)}
        </Text>
        {caption && (
          <Text variant="small" tone="muted" maxFontSizeMultiplier={TEXT_SCALE}>
            {caption}
          </Text>
        )}
      </View>
    </View>
  );
}

const disc = (size) => ({ width: size, height: size, borderRadius: size / 2 });

const useStyles = themedStyles((colors) => ({
  track: { ...disc(SIZE), backgroundColor: colors.line },
  hole: { ...disc(SIZE - 2 * THICKNESS), backgroundColor: colors.card },
  window: { position: 'absolute', top: 0, left: 0, width: HALF, height: SIZE, overflow: 'hidden' },
  rightWindow: { left: HALF },
  turntable: { width: SIZE, height: SIZE },
  rightTurntable: { marginLeft: -HALF },
  halfDisc: {
    width: HALF,
    height: SIZE,
    borderTopLeftRadius: HALF,
    borderBottomLeftRadius: HALF,
    backgroundColor: colors.progress,
  },
}));
