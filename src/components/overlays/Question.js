import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme';
import { Button } from '../Button';
import { Text } from '../Text';
import { CentredPanel } from './CentredPanel';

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

const styles = StyleSheet.create({
  answers: { justifyContent: 'flex-end', padding: 16, paddingTop: 10 },
});
