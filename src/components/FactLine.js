import { layout } from '../theme';
import { Text } from './Text';

/** A quiet line of facts that ends in a `note` (`{ text, tone }`), which stands out if it has a tone. */
export function FactLine({ lead, note }) {
  if (!lead && !note) return null;
  return (
    <Text variant="caption" tone="muted" style={layout.shrink}>
      {lead && note ? `${lead} · ` : lead}
      {note?.tone ? (
        <Text variant="label" tone={note.tone}>
          {note.text}
        </Text>
      ) : (
        note?.text
      )}
    </Text>
  );
}
