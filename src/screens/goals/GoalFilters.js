import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { IconButton } from '../../components/Button';
import { CATEGORY_OPTIONS } from '../../components/categories';
import { Chip, Choices } from '../../components/forms/Choices';
import { SearchField } from '../../components/search/SearchField';
import { selectGoalYears } from '../../store/goals';
import { dotted } from '../../strings/common';
import { goalsText } from '../../strings/goals';
import { layout } from '../../theme';

const STATUS_OPTIONS = Object.entries(goalsText.statuses).map(([value, label]) => ({
  value,
  label,
}));
const CATEGORY_FILTERS = [{ value: null, label: goalsText.anyCategory }, ...CATEGORY_OPTIONS];

function YearFilter(field) {
  const years = useSelector(selectGoalYears).map((value) => ({ value, label: String(value) }));
  return (
    <Choices
      {...field}
      label={goalsText.year}
      options={[{ value: null, label: goalsText.anyYear }, ...years]}
    />
  );
}

export const GoalFilters = memo(function GoalFilters({ filters, onChange, onSearch }) {
  const [isOpen, setIsOpen] = useState(false);
  const toggle = () => setIsOpen(!isOpen);
  const field = (name) => ({
    value: filters[name],
    onChange: (value) => onChange({ ...filters, [name]: value }),
  });
  const inForce = dotted(filters.category, filters.year);

  return (
    <View style={styles.filters}>
      <SearchField label={goalsText.search} onSearch={onSearch}>
        <IconButton
          icon={isOpen ? 'chevron-up' : 'filter-variant'}
          label={goalsText.filters}
          aria-expanded={isOpen}
          onPress={toggle}
        />
      </SearchField>
      <Choices {...field('status')} segmented label={goalsText.status} options={STATUS_OPTIONS} />
      {isOpen && (
        <Choices {...field('category')} label={goalsText.category} options={CATEGORY_FILTERS} />
      )}
      {isOpen && <YearFilter {...field('year')} />}
      {!isOpen && inForce !== '' && (
        <View style={layout.wrap}>
          <Chip chosen icon="check" label={inForce} onPress={toggle} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({ filters: { gap: 10, marginBottom: 10 } });
