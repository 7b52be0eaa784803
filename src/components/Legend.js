import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

/** Explains a picture's marks. `entries` maps each name to its mark. */
export function Legend({ entries }) {
  return (
    <View aria-hidden style={styles.legend}>
      {Object.entries(entries).map(([name, mark]) => (
        <View key={name} style={styles.entry}>
          {mark}
          <Text variant="small" tone="muted">
            {name}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 16,
    marginTop: 10,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 5 },
});
