import { memo, useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { CardSlice, SectionTitle } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { useOverlay } from '../../../components/overlays/OverlayHost';
import { PagedList } from '../../../components/PagedList';
import { Text } from '../../../components/Text';
import { countDone, isActive } from '../../../rules/goals';
import { selectSteps } from '../../../store/subGoals';
import { splitText, stepText } from '../../../strings/goals';
import { layout } from '../../../theme';
import { AddStepSheet } from '../../common/StepSheets';
import { useGoalProgress } from '../../common/useGoalProgress';
import { SplitSheet } from './SplitSheet';
import { StepOptionsSheet } from './StepOptionsSheet';
import { StepRow } from './StepRow';

const MOST_DONE_ON_SHOW = 8;

const doneIds = (steps) => new Set(steps.filter((step) => step.done).map((step) => step.id));

// Above the steps, because below a few hundred of them nobody would find these.
const WaysToAdd = memo(function WaysToAdd({ goal, isAlone }) {
  const open = useOverlay();
  const link = (Content) => ({
    kind: 'link',
    onPress: () => open(Content, { goal }),
    style: layout.grow,
  });
  return (
    <CardSlice first last={isAlone}>
      {isAlone && (
        <Text variant="caption" tone="muted" style={styles.hint}>
          {stepText.noneHint}
        </Text>
      )}
      <View style={styles.ways}>
        <Button {...link(AddStepSheet)} icon="plus" label={stepText.addTitle} />
        <Button {...link(SplitSheet)} icon="format-list-numbered" label={splitText.title} />
      </View>
    </CardSlice>
  );
});

export function StepList({ goal, header }) {
  const open = useOverlay();
  const { tick } = useGoalProgress(goal);
  const steps = useSelector((state) => selectSteps(state, goal.id));
  // Only steps that were already done fold away, so one just ticked stays under the finger.
  const [canFold] = useState(countDone(steps) > MOST_DONE_ON_SHOW);
  const [folded, setFolded] = useState(() => doneIds(canFold ? steps : []));
  const isShown = useCallback((step) => !step.done || !folded.has(step.id), [folded]);
  const shown = useMemo(() => steps.filter(isShown), [steps, isShown]);
  const foldedCount = steps.length - shown.length;
  const showOptions = useCallback(
    (step) => open(StepOptionsSheet, { goal, step, isShown }),
    [open, goal, isShown],
  );

  const foldSwitch = canFold && steps.length > 0 && (
    <CardSlice last={shown.length === 0}>
      <ListRow
        tone="muted"
        icon={foldedCount > 0 ? 'chevron-down' : 'chevron-up'}
        title={foldedCount > 0 ? stepText.showDone(foldedCount) : stepText.hideDone}
        onPress={() => setFolded(doneIds(foldedCount > 0 ? [] : steps))}
      />
    </CardSlice>
  );

  return (
    <PagedList
      items={shown}
      renderItem={({ item, index }) => (
        <StepRow
          step={item}
          last={index === shown.length - 1}
          isLive={isActive(goal)}
          onTick={tick}
          onOptions={showOptions}
        />
      )}
      header={
        <>
          {header}
          <SectionTitle>{stepText.heading}</SectionTitle>
          <WaysToAdd goal={goal} isAlone={steps.length === 0} />
          {foldSwitch}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  ways: { flexDirection: 'row', flexWrap: 'wrap', padding: 2 },
  hint: { paddingHorizontal: 14, paddingTop: 14, textAlign: 'center' },
});
