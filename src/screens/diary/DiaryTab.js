import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector, useStore } from 'react-redux';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/search/SearchField';
import { useSearch } from '../../components/search/useSearch';
import { Text } from '../../components/Text';
import { firstLine } from '../../rules/text';
import { selectDiaryNewestFirst } from '../../store/diary';
import { selectToday } from '../../store/today';
import { spoken } from '../../strings/common';
import { dates } from '../../strings/dates';
import { diaryText } from '../../strings/diary';
import { layout } from '../../theme';
import { MOOD_ICONS } from './MoodChoice';

const EntryRow = memo(function EntryRow({ entry }) {
  const navigation = useNavigation();
  const date = dates.withWeekday(entry.date, useSelector(selectToday));
  const opening = firstLine(entry.body);
  return (
    <Card
      label={spoken(date, opening, entry.mood && diaryText.mood(entry.mood))}
      onPress={() => navigation.navigate('EntryEditor', { date: entry.date })}
      style={layout.row}
    >
      <IconTile name={MOOD_ICONS[entry.mood] ?? 'pencil-outline'} />
      <View style={layout.fill}>
        <Text variant="strong">{date}</Text>
        <Text variant="caption" tone="muted" numberOfLines={2}>
          {opening}
        </Text>
      </View>
    </Card>
  );
});

const drawEntry = ({ item }) => <EntryRow entry={item} />;
const bodyOf = (entry) => entry.body;

export function DiaryTab({ navigation }) {
  const store = useStore();
  const [query, setQuery] = useState('');
  const entries = useSearch(useSelector(selectDiaryNewestFirst), query, bodyOf);
  const writeToday = () => navigation.navigate('EntryEditor', { date: store.refreshToday() });
  const empty = query
    ? { icon: 'magnify', title: diaryText.noMatch, hint: diaryText.noMatchHint }
    : { icon: 'notebook', title: diaryText.none, hint: diaryText.noneHint };

  return (
    <Screen
      inTab
      title={diaryText.title}
      footer={<Button icon="pencil" label={diaryText.writeToday} onPress={writeToday} />}
    >
      <PagedList
        items={entries}
        renderItem={drawEntry}
        firstRows={7}
        header={<SearchField label={diaryText.search} onSearch={setQuery} />}
        ListHeaderComponentStyle={styles.search}
        empty={<EmptyState {...empty} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { marginBottom: 10 } });
