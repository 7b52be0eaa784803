import { useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { Panel, PanelTitle } from './Panel';

export function CentredPanel({ title, onDismiss, footer, children }) {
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

const styles = StyleSheet.create({
  placement: {
    justifyContent: 'center',
    alignItems: 'center',
    paddingHorizontal: 20,
    paddingBottom: 48,
  },
  panel: { width: '100%', maxWidth: 400, borderRadius: 24 },
  content: { gap: 10, padding: 22, paddingBottom: 8 },
});
