import { useState, type ReactNode } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { TextField } from '@/components/ui/text-field';
import { getNoteLengthError } from '@/domain/note';
import { addNote } from '@/domain/operations/note-operations';
import { cleanMultilineText } from '@/domain/text';
import { useCommit } from '@/hooks/use-commit';
import { useDiscardGuard } from '@/hooks/use-discard-guard';

export function NoteComposer({ leadId }: { leadId: string }): ReactNode {
  const commit = useCommit();
  const [text, setText] = useState('');
  const body = cleanMultilineText(text);
  const error = getNoteLengthError(body);
  useDiscardGuard(body !== '');

  async function saveNote(): Promise<void> {
    if (await commit(addNote(leadId, body))) setText('');
  }

  return (
    <TextField
      label="Add a note"
      isLabelHidden
      placeholder="Add a note…"
      multiline
      value={text}
      onChangeText={setText}
      error={error}
      trailing={
        <IconButton
          variant="plain"
          icon="arrow-up-circle"
          size={28}
          color="primary"
          label="Save note"
          isDisabled={body === '' || error !== undefined}
          onPress={saveNote}
        />
      }
    />
  );
}
