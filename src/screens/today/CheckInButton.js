import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSelector, useStore } from 'react-redux';
import { Button } from '../../components/Button';
import { useFeedback } from '../../components/feedback/FeedbackHost';
import { useOverlay } from '../../components/overlays/OverlayHost';
import { currentStreak } from '../../rules/streaks';
import { useServices } from '../../services';
import { checkIn } from '../../store/actions/checkIns';
import { selectCheckInOn, selectRuns } from '../../store/checkIns';
import { selectToday } from '../../store/today';
import { todayText } from '../../strings/today';
import { themedStyles, useLook } from '../../theme';
import { NoteSheet } from '../common/NoteSheet';
import { useCommit } from '../common/useCommit';

const selectTodaysCheckIn = (state) => selectCheckInOn(state, selectToday(state));
const selectStreak = (state) => currentStreak(selectRuns(state), selectToday(state));

const GLOW = {
  animationName: {
    from: { opacity: 0.9, transform: [{ scaleX: 1 }, { scaleY: 1 }] },
    to: { opacity: 0, transform: [{ scaleX: 1.08 }, { scaleY: 1.7 }] },
  },
  animationDuration: 650,
  animationTimingFunction: 'ease-out',
};

export function CheckInButton() {
  const styles = useStyles();
  const store = useStore();
  const commit = useCommit();
  const open = useOverlay();
  const { celebrate } = useFeedback();
  const { screenReader } = useServices();
  const { motion } = useLook();
  const done = useSelector(selectTodaysCheckIn);
  const [glows, setGlows] = useState(0);

  // Every tap asks the store, which knows the true day and any tap that is still being saved.
  async function press() {
    const { saved, existing, milestone } = await commit(checkIn());
    if (existing) return open(NoteSheet, { checkIn: existing });
    if (!saved) return;
    setGlows((count) => count + 1);
    if (milestone) celebrate(todayText.milestoneReached(milestone));
    else screenReader.announce(todayText.checkedIn(selectStreak(store.getState())));
  }

  const look = done
    ? {
        kind: 'achieved',
        icon: 'check-circle',
        label: done.note ? todayText.editNote : todayText.addNote,
      }
    : { kind: 'success', label: todayText.checkIn };
  return (
    <View>
      {motion && glows > 0 && (
        <Animated.View key={glows} style={[StyleSheet.absoluteFill, styles.glow, GLOW]} />
      )}
      <Button {...look} repeats={!done} onPress={press} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  glow: { opacity: 0, borderRadius: 26, backgroundColor: colors.band, pointerEvents: 'none' },
}));
