import { ListRow } from '../ListRow';
import { Sheet } from './Sheet';

/** Resolves to the one of `options` (each the props of a ListRow, and more) that was tapped. */
export function MenuSheet({ title, options, close }) {
  return (
    <Sheet title={title} body="rows" onDismiss={close}>
      {options.map((option) => (
        <ListRow key={option.title} {...option} onPress={() => close(option)} />
      ))}
    </Sheet>
  );
}
