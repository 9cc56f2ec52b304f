import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { TextField } from '@/components/inputs/TextField';
import { Dialog } from '@/components/modals/Dialog';
import { useStores } from '@/context/AppContext';
import { NOT_STORED } from '@/stores/savedPlacesStore';
import {
  MAX_NOTE_LENGTH,
  noteLength,
  noteProblem,
  type SavedPlace,
} from '@/utils/saved/savedPlace';

export function NoteDialog({ place, onClose }: { place: SavedPlace; onClose(): void }): ReactNode {
  const put = useStore(useStores().savedPlaces, (saved) => saved.put);
  const [note, setNote] = useState(place.note);
  const [hasFailed, setHasFailed] = useState(false);
  const [isLeaving, setIsLeaving] = useState(false);
  const problem = noteProblem(note);

  async function save(): Promise<void> {
    if (await put({ ...place, note: note.trim() })) onClose();
    else setHasFailed(true);
  }

  if (isLeaving) {
    return (
      <Dialog
        title="Discard your changes?"
        confirm={{ label: 'Discard', isDestructive: true, onPress: onClose }}
        cancelLabel="Keep editing"
        onCancel={() => setIsLeaving(false)}
      />
    );
  }
  return (
    <Dialog
      title={place.name}
      confirm={{ label: 'Save note', disabled: problem !== null, onPress: save }}
      onCancel={note === place.note ? onClose : () => setIsLeaving(true)}
    >
      <TextField
        label="Note"
        placeholder="Where to park, when to come, what to bring"
        value={note}
        onChangeText={setNote}
        counter={`${noteLength(note)} / ${MAX_NOTE_LENGTH}`}
        error={problem ?? (hasFailed ? NOT_STORED : null)}
        multiline
        autoFocus
      />
    </Dialog>
  );
}
