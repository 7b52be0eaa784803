import { useState } from 'react';
import { Button } from '../../components/Button';
import { TextField } from '../../components/forms/TextField';
import { Sheet } from '../../components/overlays/Sheet';
import { Text } from '../../components/Text';
import { common } from '../../strings/common';
import { eraseText } from '../../strings/settings';

/** Resolves to true once the user has typed the word and confirmed. */
export function EraseSheet({ close }) {
  const [typed, setTyped] = useState('');
  return (
    <Sheet
      title={eraseText.question}
      onDismiss={close}
      footer={
        <>
          <Button
            kind="danger"
            label={common.delete}
            disabled={typed.trim() !== eraseText.word}
            onPress={() => close(true)}
          />
          <Button kind="link" label={common.cancel} onPress={close} />
        </>
      }
    >
      <Text tone="muted">{eraseText.warning}</Text>
      <TextField
        label={eraseText.field}
        value={typed}
        onChange={setTyped}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Sheet>
  );
}
