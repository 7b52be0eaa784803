import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useLook } from '../../theme';
import { useBriefState } from '../useBriefState';

const PIECES = 32;
const LONGEST_MS = 1900;
const ROLES = ['flame', 'progress', 'band', 'primary', 'star'];

const at = (x, y, turns) => [{ translateX: x }, { translateY: y }, { rotate: `${turns * 360}deg` }];

// Looks random, but is the same on every draw.
const scatter = (index, step) => ((index + 3) ** 2 * step) % 1;

function flight(index, { width, height }) {
  const across = (scatter(index, 0.618) - 0.5) * width;
  const up = (0.08 + scatter(index, 0.414) * 0.3) * height;
  const turns = 4 * scatter(index, 0.732) - 2;
  return {
    animationName: {
      from: { opacity: 1, transform: at(0, 0, 0), animationTimingFunction: 'ease-out' },
      '30%': {
        opacity: 1,
        transform: at(across * 0.8, -up, turns / 3),
        animationTimingFunction: 'ease-in',
      },
      to: { opacity: 0, transform: at(across * 1.1, height * 0.55 - up, turns) },
    },
    animationDuration: LONGEST_MS - scatter(index, 0.236) * 500,
  };
}

/** One burst over the whole screen. Taps pass through it. */
export function Confetti() {
  const { colors } = useLook();
  const screen = useWindowDimensions();
  const [isFlying] = useBriefState(LONGEST_MS, true);
  if (!isFlying) return null;

  return (
    <View aria-hidden testID="confetti" style={[StyleSheet.absoluteFill, styles.sky]}>
      {Array.from({ length: PIECES }, (_, index) => (
        <Animated.View
          key={index}
          style={[
            styles.piece,
            { backgroundColor: colors[ROLES[index % ROLES.length]] },
            flight(index, screen),
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { overflow: 'hidden', pointerEvents: 'none' },
  piece: {
    position: 'absolute',
    left: '50%',
    top: '45%',
    width: 9,
    height: 15,
    borderRadius: 2,
    opacity: 0,
  },
});
