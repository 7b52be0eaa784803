import { View } from 'react-native';
import { Text } from '../../components/Text';
import { number } from '../../strings/common';
import { restoreText } from '../../strings/settings';
import { GRID_TEXT_SCALE, layout, themedStyles } from '../../theme';

function TableRow({ name, inBackup, now, ...rest }) {
  const styles = useStyles();
  const figure = { maxFontSizeMultiplier: GRID_TEXT_SCALE, style: styles.figure };
  return (
    <View {...rest} style={[layout.spread, styles.row]}>
      <Text variant="caption">{name}</Text>
      <View style={styles.figures}>
        <Text {...figure} variant="label">
          {inBackup}
        </Text>
        {now && (
          <Text {...figure} variant="caption" tone="muted">
            {now}
          </Text>
        )}
      </View>
    </View>
  );
}

/** A backup's counts, beside the counts `now` where there are any. */
export function CountsTable({ inBackup, now }) {
  return (
    <View>
      <TableRow aria-hidden inBackup={restoreText.inBackup} now={now && restoreText.now} />
      {Object.entries(restoreText.lists).map(([list, name]) => (
        <TableRow
          key={list}
          accessible
          role="group"
          aria-label={restoreText.comparison(name, inBackup[list], now?.[list])}
          name={name}
          inBackup={number(inBackup[list])}
          now={now && number(now[list])}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { columnGap: 0, paddingVertical: 6, borderBottomWidth: 1, borderColor: colors.line },
  figures: { flexDirection: 'row', marginLeft: 'auto' },
  figure: { minWidth: 68, textAlign: 'right' },
}));
