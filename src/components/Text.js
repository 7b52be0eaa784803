import { Text as NativeText, StyleSheet } from 'react-native';
import { themedStyles } from '../theme';
import { TEXT_VARIANTS } from '../theme/type';

/** `variant` names a text style, and `tone` a colour role. */
export function Text({ variant = 'body', tone = 'ink', style, ...rest }) {
  return <NativeText {...rest} style={[variants[variant], useTones()[tone], style]} />;
}

const variants = StyleSheet.create(TEXT_VARIANTS);

export const useTones = themedStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([role, color]) => [role, { color }])),
);
