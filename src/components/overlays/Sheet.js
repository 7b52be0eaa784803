import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { common } from '../../strings/common';
import { layout } from '../../theme';
import { IconButton } from '../Button';
import { Panel, PanelTitle } from './Panel';

/**
 * A bottom sheet whose `footer` stays above the keyboard. Its `body` is a padded 'form', 'rows' that
 * reach the edges, or a 'list' that scrolls by itself.
 */
export function Sheet({ title, body = 'form', tall, startsInField, footer, onDismiss, children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Panel
      title={title}
      onDismiss={onDismiss}
      placement={styles.placement}
      style={[layout.column, styles.sheet, tall && layout.grow, { paddingBottom: bottom + 12 }]}
    >
      <View style={styles.top}>
        <PanelTitle takesFocus={!startsInField} numberOfLines={3} style={layout.fill}>
          {title}
        </PanelTitle>
        <IconButton icon="close" label={common.close} onPress={onDismiss} />
      </View>
      {body === 'list' ? (
        children
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={body === 'form' && styles.form}
        >
          {children}
        </ScrollView>
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
    </Panel>
  );
}

const styles = StyleSheet.create({
  placement: { justifyContent: 'flex-end' },
  sheet: { borderTopLeftRadius: 24, borderTopRightRadius: 24, paddingHorizontal: 4 },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    paddingTop: 10,
    paddingBottom: 2,
  },
  form: { gap: 12, paddingHorizontal: 14, paddingVertical: 6 },
  footer: { gap: 4, paddingHorizontal: 14, paddingTop: 12 },
});
