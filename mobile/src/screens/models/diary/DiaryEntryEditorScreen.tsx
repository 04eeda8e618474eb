import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDiaryEntryForm } from './useDiaryEntryForm';
import { AttachmentsField } from '../../../components/attachments/AttachmentsField';
import { DateField } from '../../../components/form/DateField';
import { UnsavedChangesGuard } from '../../../components/form/UnsavedChangesGuard';
import {
  ActionBar,
  Button,
  Card,
  FormContent,
  Header,
  IconButton,
  Screen,
  TextField,
} from '../../../components/primitives';
import type { ScreenProps } from '../../../routes/appRoutes';

export function DiaryEntryEditorScreen({ route }: ScreenProps<'DiaryEntryEditor'>): ReactNode {
  const { modelId, entryId } = route.params;
  const { t } = useTranslation();
  const { draft, error, hasChanges, isCommitting, isSaved, updateDraft, saveEntry, deleteEntry } =
    useDiaryEntryForm(modelId, entryId);
  const isNew = entryId === undefined;

  return (
    <Screen>
      <Header
        leading="close"
        title={t(isNew ? 'diary.editor.newTitle' : 'diary.editor.editTitle')}
        actions={
          !isNew && (
            <IconButton
              icon={Trash}
              label={t('diary.editor.delete')}
              isDisabled={isCommitting}
              onPress={deleteEntry}
            />
          )
        }
      />
      <FormContent>
        <Card>
          <DateField
            label={t('diary.editor.date')}
            value={draft.date}
            onChange={date => updateDraft({ date })}
          />
          <TextField
            multiline
            label={t('diary.editor.text')}
            placeholder={t('diary.editor.textPlaceholder')}
            value={draft.text}
            error={error}
            onChangeText={text => updateDraft({ text })}
          />
          <AttachmentsField
            modelId={modelId}
            diaryEntryId={draft.id}
            value={draft.photos}
            onChange={photos => updateDraft({ photos })}
          />
        </Card>
      </FormContent>
      <ActionBar>
        <Button label={t('common.save')} isDisabled={isCommitting} onPress={saveEntry} />
      </ActionBar>
      <UnsavedChangesGuard hasChanges={hasChanges} isSaved={isSaved} />
    </Screen>
  );
}
