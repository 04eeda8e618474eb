import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { joinMetadata } from '../../components/joinMetadata';
import { Badge, ListRow, OptionSheet } from '../../components/primitives';
import { ASSIGNABLE_FIELDS, type AssignableField } from '../../domain/import/parsing/columns';
import type { ImportTable } from '../../domain/import/readImport';

interface ColumnRowProps {
  table: ImportTable;
  columnIndex: number;
  onChangeField: (field: AssignableField | null) => void;
}

const PREVIEW_ROW_COUNT = 3;
const MAX_PREVIEW_CELL_LENGTH = 30;

export function ColumnRow({
  table: { rows, layout },
  columnIndex,
  onChangeField,
}: ColumnRowProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const fields = ASSIGNABLE_FIELDS[layout.kind];
  const field = fields.find(candidate => layout.columns[candidate] === columnIndex) ?? null;
  const title =
    rows[layout.headerRowIndex]?.[columnIndex] ||
    t('importing.columns.columnTitle', { number: columnIndex + 1 });
  const firstDataIndex = layout.headerRowIndex + 1;
  const previewCells = rows
    .slice(firstDataIndex, firstDataIndex + PREVIEW_ROW_COUNT)
    .map(row => row[columnIndex]?.trim().slice(0, MAX_PREVIEW_CELL_LENGTH));
  const getFieldLabel = (value: AssignableField | null): string =>
    t(value ? `importing.columns.field.${value}` : `importing.columns.unassigned.${layout.kind}`);

  return (
    <>
      <ListRow
        label={title}
        description={joinMetadata(previewCells)}
        accessory={<Badge label={getFieldLabel(field)} tone={field ? 'primary' : 'neutral'} />}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={title}
        options={[null, ...fields].map(value => ({ value, label: getFieldLabel(value) }))}
        value={field}
        onChange={onChangeField}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
