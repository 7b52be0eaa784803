import { useWindowDimensions } from 'react-native';
import { layout, themedStyles } from '../theme';
import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

const SHORT_SCREEN = 720;

/** Says why there is nothing to show. `action` is the `{ label, onPress }` of what to do next. */
export function EmptyState({ icon, title, hint, action }) {
  const styles = useStyles();
  // The action must not fall below the fold.
  const isCompact = useWindowDimensions().height < SHORT_SCREEN && Boolean(action);
  return (
    <Card style={[styles.card, isCompact && styles.compact]}>
      {!isCompact && <Icon name={icon} size="hero" tone="primary" />}
      <Text role="heading" aria-level={2} variant="title" style={layout.centeredText}>
        {title}
      </Text>
      {hint && (
        <Text tone="muted" style={layout.centeredText}>
          {hint}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { backgroundColor: colors.primarySoft, alignItems: 'center', gap: 8, padding: 24 },
  compact: { padding: 16 },
  action: { alignSelf: 'stretch', marginTop: 8 },
}));
