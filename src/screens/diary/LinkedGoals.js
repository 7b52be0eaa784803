import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, IconButton } from '../../components/Button';
import { Card, Rule, SectionTitle } from '../../components/Card';
import { CATEGORY_ICONS } from '../../components/categories';
import { ListRow, TickRow } from '../../components/ListRow';
import { useOverlay } from '../../components/overlays/OverlayHost';
import { Sheet } from '../../components/overlays/Sheet';
import { PagedList } from '../../components/PagedList';
import { SearchField } from '../../components/search/SearchField';
import { useSearch } from '../../components/search/useSearch';
import { searchableText } from '../../rules/goals';
import { selectEveryGoal, selectGoal, selectHasGoals } from '../../store/goals';
import { common } from '../../strings/common';
import { entryText } from '../../strings/diary';
import { goalsText } from '../../strings/goals';
import { layout } from '../../theme';

const MOST_ON_SHOW = 20;
const without = (ids, id) => ids.filter((other) => other !== id);

function LinkSheet({ firstIds, onChange, close }) {
  const [ids, setIds] = useState(firstIds);
  const [query, setQuery] = useState('');
  const goals = useSearch(useSelector(selectEveryGoal), query, searchableText);

  function toggle(id) {
    const linkedGoalIds = ids.includes(id) ? without(ids, id) : [...ids, id];
    setIds(linkedGoalIds);
    onChange({ linkedGoalIds });
  }

  const drawGoal = ({ item: { id, title, year } }) => (
    <TickRow
      title={title}
      note={{ text: String(year) }}
      checked={ids.includes(id)}
      dimmed={false}
      onPress={() => toggle(id)}
    />
  );

  return (
    <Sheet
      tall
      title={entryText.linkGoals}
      body="list"
      onDismiss={close}
      footer={<Button label={common.done} onPress={close} />}
    >
      <View style={styles.search}>
        <SearchField label={goalsText.search} onSearch={setQuery} />
      </View>
      <PagedList
        flush
        items={goals}
        renderItem={drawGoal}
        firstRows={12}
        empty={<ListRow tone="muted" title={goalsText.noMatch} />}
      />
    </Sheet>
  );
}

function LinkRow({ goalId, onUnlink }) {
  const goal = useSelector((state) => selectGoal(state, goalId));
  if (!goal) return null;
  return (
    <>
      <View style={styles.link}>
        <View style={layout.fill}>
          <ListRow icon={CATEGORY_ICONS[goal.category]} iconTone="primary" title={goal.title} />
        </View>
        <IconButton icon="close" label={entryText.unlink(goal.title)} onPress={onUnlink} />
      </View>
      <Rule />
    </>
  );
}

export const LinkedGoals = memo(function LinkedGoals({ ids, onChange }) {
  const open = useOverlay();
  if (!useSelector(selectHasGoals)) return null;
  return (
    <>
      <SectionTitle>{entryText.linkedGoals}</SectionTitle>
      <Card flush>
        {ids.slice(0, MOST_ON_SHOW).map((id) => (
          <LinkRow
            key={id}
            goalId={id}
            onUnlink={() => onChange({ linkedGoalIds: without(ids, id) })}
          />
        ))}
        <ListRow
          icon="link-variant"
          tone="primary"
          title={entryText.linkGoals}
          detail={ids.length > MOST_ON_SHOW && entryText.moreLinks(ids.length - MOST_ON_SHOW)}
          onPress={() => open(LinkSheet, { firstIds: ids, onChange })}
        />
      </Card>
    </>
  );
});

const styles = StyleSheet.create({
  search: { paddingHorizontal: 14, paddingBottom: 6 },
  link: { flexDirection: 'row', alignItems: 'center' },
});
