import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { useOpenOverlay } from '@/components/ui/overlay';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { listNotesNewestFirst } from '@/domain/lead-history';
import type { Note } from '@/domain/note';
import { useDatabase, useNow } from '@/hooks/use-app-state';
import { useDateFormatter } from '@/hooks/use-formatters';
import { useTheme } from '@/theme/theme';

import { NoteComposer } from './note-composer';
import { NoteSheet } from './note-sheet';
import { PagedList } from './paged-list';

function NoteCard({ note }: { note: Note }): ReactNode {
  const { tw } = useTheme();
  const openOverlay = useOpenOverlay();
  const timeText = useDateFormatter().formatDayAndTime(Date.parse(note.createdAt), useNow());
  return (
    <Touchable
      label={`${note.body}, ${timeText}`}
      accessibilityHint="Edits the note"
      onPress={() => openOverlay(<NoteSheet note={note} />)}
    >
      <Card style={tw`gap-1 py-3`}>
        <Text>{note.body}</Text>
        <View style={tw`flex-row items-center gap-2`}>
          <Text variant="secondary" color="textSecondary" style={tw`flex-1`}>
            {note.updatedAt === note.createdAt ? timeText : `${timeText} · edited`}
          </Text>
          <Icon name="create-outline" size={16} color="textSecondary" />
        </View>
      </Card>
    </Touchable>
  );
}

export function NotesSection({ leadId }: { leadId: string }): ReactNode {
  const notes = listNotesNewestFirst(useDatabase(), leadId);
  return (
    <>
      <SectionHeader title="Notes" count={notes.length || undefined} />
      <NoteComposer leadId={leadId} />
      <PagedList
        items={notes}
        initialCount={5}
        moreLabel="Show older notes"
        renderItem={(note) => <NoteCard key={note.id} note={note} />}
      />
    </>
  );
}
