import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { useLook } from '../../theme';
import { FieldError } from './FieldError';

const STILL = { animation: { scale: 0 } };

/** A field that grows from `lines` lines. It has no `maxLength`, which would cut the user's text. */
export function TextField({ label, error, lines = 1, onChange, ...rest }) {
  const { motion } = useLook();
  const multiline = lines > 1;
  return (
    <View>
      <TextInput
        {...rest}
        mode="outlined"
        label={label}
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={error}
        error={Boolean(error)}
        onChangeText={onChange}
        multiline={multiline}
        // Growing, not scrolling, lets the screen's scroll view keep the cursor above the keyboard.
        scrollEnabled={multiline ? false : undefined}
        contentStyle={multiline ? [styles.paragraphs, { minHeight: 32 + lines * 22 }] : undefined}
        theme={motion ? undefined : STILL}
      />
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({ paragraphs: { paddingTop: 16, paddingBottom: 16 } });
