import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { useOverlay } from '@/components/ui/overlay';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { getNoteLengthError, type Note } from '@/domain/note';
import { deleteNote, editNote } from '@/domain/operations/note-operations';
import { cleanMultilineText } from '@/domain/text';
import { useCommit } from '@/hooks/use-commit';

export function NoteSheet({ note }: { note: Note }): ReactNode {
  const { close } = useOverlay();
  const commit = useCommit();
  const [text, setText] = useState(note.body);
  const body = cleanMultilineText(text);
  const error = body === '' ? 'Write something, or delete the note' : getNoteLengthError(body);

  async function saveNote(): Promise<void> {
    if (await commit(editNote(note, body))) close();
  }

  async function removeNote(): Promise<void> {
    if (await commit(deleteNote(note), { undoMessage: 'Note deleted' })) close();
  }

  const footer = (
    <>
      <Button label="Save changes" isDisabled={error !== undefined} onPress={saveNote} />
      <Button variant="dangerText" label="Delete note" onPress={removeNote} />
    </>
  );
  return (
    <Sheet title="Edit note" hasUnsavedText={text !== note.body} footer={footer}>
      <TextField
        label="Note"
        isLabelHidden
        multiline
        value={text}
        onChangeText={setText}
        error={error}
      />
    </Sheet>
  );
}
