import { TextInput as NativeInput, StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { useLook } from '../../theme';
import { FONTS } from '../../theme/type';
import { FieldError } from './FieldError';

// Given here and not to the provider, which would need one of Paper's whole themes. Importing
// those loads all of Paper at launch.
const paperTheme = ({ colors, motion }) => ({
  roundness: 12,
  animation: { scale: Number(motion) },
  fonts: { bodyLarge: { fontFamily: FONTS.regular, letterSpacing: 0 } },
  colors: {
    primary: colors.primary,
    background: colors.card,
    onSurface: colors.ink,
    onSurfaceVariant: colors.muted,
    outline: colors.outline,
    error: colors.danger,
  },
});

// Paper would stop the user's own text at 150%.
const drawInput = (props) => <NativeInput {...props} maxFontSizeMultiplier={2} />;

/**
 * A field that grows from `lines` lines. It has no `maxLength`, which would cut the user's text.
 * With `errorElsewhere` the form shows the message, because a tall field's end may be out of view.
 */
export function TextField({ label, error, errorElsewhere, lines = 1, onChange, ...rest }) {
  const look = useLook();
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
        theme={paperTheme(look)}
        render={drawInput}
      />
      {!errorElsewhere && <FieldError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({ paragraphs: { paddingTop: 16, paddingBottom: 16 } });
