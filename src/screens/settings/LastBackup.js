import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Text } from '../../components/Text';
import { daysBetween } from '../../rules/days';
import { newestBackupDay } from '../../rules/fileNames';
import { useServices } from '../../services';
import { selectLastBackupAt } from '../../store/settings';
import { selectToday } from '../../store/today';
import { backupText } from '../../strings/settings';

/** The listed `backups` decide, because an erase or a restore rewinds the time that settings hold. */
export function LastBackup({ backups }) {
  const { clock } = useServices();
  const today = useSelector(selectToday);
  const notedAt = useSelector(selectLastBackupAt);
  const listedDay = backups && newestBackupDay(backups, today);
  const day = listedDay ?? (notedAt && clock.dayOf(notedAt));
  const isElsewhere = day && backups?.length === 0;
  return (
    <View>
      <Text variant="strong">
        {day ? backupText.last(daysBetween(day, today)) : backupText.never}
      </Text>
      <Text variant="caption" tone="muted">
        {isElsewhere ? backupText.notHere : backupText.hint}
      </Text>
    </View>
  );
}
