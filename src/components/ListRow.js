import { StyleSheet, View } from 'react-native';
import { common, spoken } from '../strings/common';
import { layout } from '../theme';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** An icon, a title and a detail. With `onPress` it is a button, and `leadsOn` adds a chevron. */
export function ListRow({
  icon,
  iconTone,
  tone,
  title,
  detail,
  detailLines,
  leadsOn,
  onPress,
  repeats,
  disabled,
}) {
  const content = (
    <>
      {icon && <Icon name={icon} tone={iconTone ?? tone} />}
      <View style={layout.fill}>
        <Text tone={tone}>{title}</Text>
        {detail ? (
          <Text variant="caption" tone="muted" numberOfLines={detailLines}>
            {detail}
          </Text>
        ) : null}
      </View>
      {leadsOn && <Icon name="chevron-right" size="medium" />}
    </>
  );
  const style = [layout.row, styles.row, disabled && styles.disabled];
  const label = spoken(title, detail);
  if (!onPress) {
    return (
      <View accessible role="group" aria-label={label} style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable label={label} onPress={onPress} repeats={repeats} disabled={disabled} style={style}>
      {content}
    </Touchable>
  );
}

/** A checkbox named by its title. Its `note` is `{ text, tone }`. */
export function TickRow({ title, note, checked, dimmed = checked, onPress }) {
  return (
    <Touchable
      role="checkbox"
      label={title}
      aria-checked={checked}
      accessibilityHint={note?.text}
      onPress={onPress}
      style={[layout.row, styles.row]}
    >
      <Icon
        name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        tone={checked ? 'success' : 'muted'}
      />
      <View style={[layout.fill, layout.spread]}>
        <Text tone={dimmed ? 'muted' : 'ink'} style={layout.shrink}>
          {title}
        </Text>
        {note && (
          <Text variant="caption" tone={note.tone ?? 'muted'} style={layout.shrink}>
            {note.text}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

/** Puts a button for the options of the thing called `name` at the end of a row. */
export function WithOptions({ name, onOptions, children }) {
  return (
    <View style={styles.withOptions}>
      <View style={layout.fill}>{children}</View>
      <IconButton icon="dots-vertical" label={common.optionsFor(name)} onPress={onOptions} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 50, paddingHorizontal: 14, paddingVertical: 8 },
  disabled: { opacity: 0.4 },
  withOptions: { flexDirection: 'row', alignItems: 'center' },
});
