import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { selectYearCounts } from '../../../store/derived/history';
import { number } from '../../../strings/common';
import { yearText } from '../../../strings/year';
import { layout } from '../../../theme';

export function YearCounts({ year }) {
  const counts = useSelector((state) => selectYearCounts(state, year));
  return (
    <Card style={layout.wrap}>
      {Object.entries(counts).map(([name, count]) => {
        const unit = yearText.counts[name](count);
        return (
          <View
            key={name}
            accessible
            role="group"
            aria-label={`${number(count)} ${unit}`}
            style={styles.count}
          >
            <Text variant="figure">{number(count)}</Text>
            <Text variant="small" tone="muted">
              {unit}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({ count: { flexGrow: 1, alignItems: 'center' } });
