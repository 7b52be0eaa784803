import { useEffect } from 'react';
import { ActivityIndicator, Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { layout, useLook } from '../../theme';
import { afterPaint } from '../afterPaint';
import { Button } from '../Button';
import { Text } from '../Text';
import { Panel, PanelTitle } from './Panel';

function CentredPanel({ title, onDismiss, footer, children }) {
  // When it refuses a swipe back, the iOS stack hands the keyboard back to the field behind us.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardWillShow', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, []);
  return (
    <Panel title={title} onDismiss={onDismiss} placement={styles.placement} style={styles.panel}>
      <ScrollView contentContainerStyle={styles.content}>
        <PanelTitle>{title}</PanelTitle>
        {children}
      </ScrollView>
      {footer}
    </Panel>
  );
}

/** Resolves to the `value` of the one of `answers` (`{ label, kind, value }`) that was tapped. */
export function Question({ title, message, answers, close, children }) {
  const buttons = answers.map(({ label, kind = 'link', value }) => (
    <Button key={label} label={label} kind={kind} onPress={() => close(value)} />
  ));
  return (
    <CentredPanel
      title={title}
      onDismiss={close}
      footer={<View style={[layout.wrap, styles.answers]}>{buttons}</View>}
    >
      <Text tone="muted">{message}</Text>
      {children}
    </CentredPanel>
  );
}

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

const styles = StyleSheet.create({
  placement: {
    justifyContent: 'center',
    alignItems: 'center',
    paddingHorizontal: 20,
    paddingBottom: 48,
  },
  panel: { width: '100%', maxWidth: 400, borderRadius: 24 },
  content: { gap: 10, padding: 22, paddingBottom: 8 },
  answers: { justifyContent: 'flex-end', padding: 16, paddingTop: 10 },
  spinner: { margin: 16 },
});
