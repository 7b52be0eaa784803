import { startTransition, useEffect, useState } from 'react';
import { TextInput, View } from 'react-native';
import { common } from '../../strings/common';
import { themedStyles, TOUCH_SIZE, useLook } from '../../theme';
import { FONTS } from '../../theme/type';
import { IconButton } from '../Button';
import { Icon } from '../Icon';

const PAUSE_MS = 150;

/** Holds its own text and reports it after a pause, so a keystroke redraws only this field. */
export function SearchField({ label, onSearch, children }) {
  const styles = useStyles();
  const { colors } = useLook();
  const [text, setText] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => onSearch(text.trim())), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text, onSearch]);

  return (
    <View style={styles.field}>
      <Icon name="magnify" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        value={text}
        onChangeText={setText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {text !== '' && (
        <IconButton icon="close" label={common.clearSearch} onPress={() => setText('')} />
      )}
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderRadius: 25,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 8,
    color: colors.ink,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
}));
