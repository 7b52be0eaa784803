import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { Text } from '../Text';

export function FieldError({ message }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="caption" tone="danger" style={styles.error}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({ error: { marginHorizontal: 14, marginTop: 4 } });
