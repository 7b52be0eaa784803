import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector, useStore } from 'react-redux';
import { CardSlice, SectionTitle } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Icon } from '../../../components/Icon';
import { MenuSheet } from '../../../components/overlays/MenuSheet';
import { useOverlay } from '../../../components/overlays/OverlayHost';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { yearOf } from '../../../rules/days';
import { selectYearAchievements, selectYearsWithData } from '../../../store/derived/history';
import { selectToday } from '../../../store/today';
import { dates } from '../../../strings/dates';
import { yearText } from '../../../strings/year';
import { GRID_TEXT_SCALE, TOUCH_SIZE } from '../../../theme';
import { AchievementRow } from '../../common/AchievementRow';
import { ReviewInvitation } from '../review/ReviewInvitation';
import { LongestRuns } from './LongestRuns';
import { YearCounts } from './YearCounts';
import { YearGrid } from './YearGrid';

function YearChooser({ year, onChange }) {
  const store = useStore();
  const open = useOverlay();

  async function choose() {
    const options = selectYearsWithData(store.getState()).map((value) => ({
      value,
      title: String(value),
      ...(value === year ? { icon: 'check', tone: 'primary' } : { icon: 'calendar' }),
    }));
    const chosen = await open(MenuSheet, { title: yearText.chooseYear, options });
    if (chosen) onChange(chosen.value);
  }

  return (
    <Touchable label={yearText.yearButton(year)} onPress={choose} style={styles.chooser}>
      <Text variant="strong" tone="onHeader" maxFontSizeMultiplier={GRID_TEXT_SCALE}>
        {year}
      </Text>
      <Icon name="menu-down" tone="onHeader" />
    </Touchable>
  );
}

export function YourYear({ navigation, route }) {
  const today = useSelector(selectToday);
  const [year, setYear] = useState(route.params?.year ?? yearOf(today));
  const achievements = useSelector((state) => selectYearAchievements(state, year));
  const openGoal = useCallback(
    (goalId) => navigation.navigate('GoalDetail', { goalId }),
    [navigation],
  );

  const drawAchievement = ({ item, index }) => (
    <CardSlice first={index === 0} last={index === achievements.length - 1}>
      <AchievementRow
        achievement={item}
        when={dates.long(item.date, item.date)}
        onGoal={openGoal}
      />
    </CardSlice>
  );

  return (
    <Screen
      title={yearText.title}
      onBack={navigation.goBack}
      actions={<YearChooser year={year} onChange={setYear} />}
    >
      <PagedList
        key={year}
        items={achievements}
        renderItem={drawAchievement}
        firstRows={4}
        header={
          <>
            <ReviewInvitation />
            <YearCounts year={year} />
            <YearGrid year={year} today={today} />
            <LongestRuns year={year} today={today} />
            <SectionTitle>{yearText.achievements}</SectionTitle>
          </>
        }
        empty={
          <EmptyState
            icon="star"
            title={yearText.noAchievements}
            hint={yearText.noAchievementsHint}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  chooser: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: TOUCH_SIZE,
    paddingLeft: 14,
    paddingRight: 6,
    borderRadius: 24,
  },
});
