import { useEffect } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useLook } from '../../theme';
import { afterPaint } from '../afterPaint';
import { CentredPanel } from './CentredPanel';

/** Holds the whole app while it runs `task`, and settles as that does. */
export function PleaseWait({ title, task, close }) {
  const { colors } = useLook();
  useEffect(() => {
    const work = afterPaint().then(task);
    const finish = () => close(work);
    work.then(finish, finish);
  }, [task, close]);
  return (
    <CentredPanel title={title}>
      <ActivityIndicator
        aria-label={title}
        size="large"
        color={colors.primary}
        style={styles.spinner}
      />
    </CentredPanel>
  );
}

const styles = StyleSheet.create({ spinner: { margin: 16 } });
