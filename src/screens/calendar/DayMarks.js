import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Legend } from '../../components/Legend';
import { calendarText } from '../../strings/calendar';

const DOT = <Icon name="circle" size="speck" tone="success" />;
const STAR = <Icon name="star" size="mark" tone="star" />;
const PEN = <Icon name="pencil" size="mark" tone="primary" />;

export const DayMarks = memo(function DayMarks({ checkIn, completion, entry }) {
  if (!checkIn && !completion && !entry) return null;
  return (
    <View style={styles.marks}>
      {checkIn && DOT}
      {completion && STAR}
      {entry && PEN}
    </View>
  );
});

export const MarksLegend = memo(function MarksLegend() {
  const { checkIn, completion, entry } = calendarText.marks;
  return <Legend entries={{ [checkIn]: DOT, [completion]: STAR, [entry]: PEN }} />;
});

const styles = StyleSheet.create({
  marks: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', height: 14 },
});
