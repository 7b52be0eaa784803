import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { IconButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useSearch } from '../../components/search/useSearch';
import { searchableText } from '../../rules/goals';
import { selectActiveGoals, selectCompletedGoals, selectEveryGoal } from '../../store/goals';
import { goalsText } from '../../strings/goals';
import { themedStyles } from '../../theme';
import { drawGoalRow } from '../common/GoalRow';
import { NoActiveGoals, NoCompletedGoals } from '../common/emptyGoalLists';
import { GoalFilters } from './GoalFilters';

const SELECTORS = {
  active: selectActiveGoals,
  completed: selectCompletedGoals,
  all: selectEveryGoal,
};
const UNFILTERED = { category: null, year: null };

export function GoalsTab({ navigation }) {
  const styles = useStyles();
  const [filters, setFilters] = useState({ status: 'active', ...UNFILTERED });
  const [query, setQuery] = useState('');
  const [clearings, setClearings] = useState(0);
  const { status, category, year } = filters;

  const withStatus = useSelector(SELECTORS[status]);
  const isFiltered = category !== null || year !== null;
  const filtered = useMemo(
    () =>
      isFiltered
        ? withStatus.filter(
            (goal) =>
              goal.category === (category ?? goal.category) && goal.year === (year ?? goal.year),
          )
        : withStatus,
    [withStatus, isFiltered, category, year],
  );
  const goals = useSearch(filtered, query, searchableText);

  function clear() {
    setFilters({ status, ...UNFILTERED });
    setQuery('');
    setClearings(clearings + 1); // A new key empties the search field.
  }

  const nothingMatches = (isFiltered || query !== '') && (
    <EmptyState
      icon="magnify"
      title={goalsText.noMatch}
      hint={status === 'all' ? goalsText.noMatchHint : goalsText.tryAllHint}
      action={{ label: goalsText.clearFilters, onPress: clear }}
    />
  );

  return (
    <Screen inTab title={goalsText.title}>
      <PagedList
        items={goals}
        renderItem={drawGoalRow}
        firstRows={6}
        header={
          <GoalFilters
            key={clearings}
            filters={filters}
            onChange={setFilters}
            onSearch={setQuery}
          />
        }
        empty={
          nothingMatches || (status === 'completed' ? <NoCompletedGoals /> : <NoActiveGoals />)
        }
        ListFooterComponent={<View style={styles.roomForButton} />}
      />
      <IconButton
        icon="plus"
        tone="onFill"
        label={goalsText.add}
        onPress={() => navigation.navigate('GoalEditor')}
        style={styles.add}
      />
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  roomForButton: { height: 64 },
  add: {
    position: 'absolute',
    right: 16,
    bottom: 16,
    width: 56,
    height: 56,
    borderRadius: 18,
    backgroundColor: colors.primary,
    boxShadow: `0 3px 8px ${colors.scrim}`,
  },
}));
