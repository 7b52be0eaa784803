import { layout, themedStyles } from '../theme';
import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

/** Says why there is nothing to show. `action` is the `{ label, onPress }` of what to do next. */
export function EmptyState({ icon, title, hint, action }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Icon name={icon} size="hero" tone="primary" />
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
  action: { alignSelf: 'stretch', marginTop: 8 },
}));
