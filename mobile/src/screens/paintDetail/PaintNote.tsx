import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListRow, RowGroup, Sheet, TextField } from '../../components/primitives';
import type { Paint } from '../../domain/catalog/paint';
import { MAX_NOTES_LENGTH } from '../../domain/inventory/fields';
import { planNoteEdits } from '../../domain/ownership/ownershipEdits';
import { useEditGuard } from '../../hooks/account/useEditGuard';
import { useDispatchEdit } from '../../hooks/inventory/useDispatchEdit';
import { useGetOwnership, useGroupState } from '../../hooks/inventory/useOwnership';

function NoteForm({ paint, onSaved }: { paint: Paint; onSaved: () => void }): ReactNode {
  const { t } = useTranslation();
  const dispatchEdit = useDispatchEdit();
  const [initialOwnership] = useState(useGetOwnership());
  const initialNote = initialOwnership.getNote(paint);
  const [text, setText] = useState(initialNote);
  const hasChanges = text !== initialNote;

  async function saveNote(): Promise<void> {
    if (!hasChanges || (await dispatchEdit(planNoteEdits(initialOwnership, paint, text.trim())))) {
      onSaved();
    }
  }

  return (
    <>
      <TextField
        multiline
        label={t('stock.note')}
        placeholder={t('stock.notePlaceholder')}
        value={text}
        maxLength={MAX_NOTES_LENGTH}
        onChangeText={setText}
      />
      <Button label={t('common.save')} onPress={saveNote} />
    </>
  );
}

export function PaintNote({ paint }: { paint: Paint }): ReactNode {
  const { t } = useTranslation();
  const guardEdit = useEditGuard();
  const { note } = useGroupState(paint);
  const [isEditing, setIsEditing] = useState(false);
  const closeSheet = (): void => setIsEditing(false);
  return (
    <>
      <RowGroup>
        <ListRow
          icon={NotebookPen}
          label={t(note === '' ? 'stock.addNote' : 'stock.yourNote')}
          description={note}
          descriptionColor="secondaryText"
          onPress={guardEdit(() => setIsEditing(true))}
        />
      </RowGroup>
      <Sheet isVisible={isEditing} title={t('stock.yourNote')} onClose={closeSheet}>
        <NoteForm paint={paint} onSaved={closeSheet} />
      </Sheet>
    </>
  );
}
