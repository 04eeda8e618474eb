import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { joinMetadata } from '../../components/joinMetadata';
import { Badge, ListRow, OptionSheet } from '../../components/primitives';
import {
  ASSIGNABLE_ROLES,
  type AssignableRole,
  type ImportKind,
} from '../../domain/import/importLayout';
import type { Table } from '../../domain/paintText/layout/findColumnRoles';

interface ColumnRowProps {
  kind: ImportKind;
  table: Table;
  columnIndex: number;
  onChangeRole: (role: AssignableRole | null) => void;
}

const PREVIEW_ROW_COUNT = 3;
const MAX_PREVIEW_CELL_LENGTH = 30;

export function ColumnRow({
  kind,
  table: { header, rows, roles },
  columnIndex,
  onChangeRole,
}: ColumnRowProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const role = ASSIGNABLE_ROLES[kind].find(candidate => candidate === roles[columnIndex]) ?? null;
  const title =
    header?.[columnIndex] || t('importing.columns.columnTitle', { number: columnIndex + 1 });
  const previewCells = rows
    .slice(0, PREVIEW_ROW_COUNT)
    .map(row => row[columnIndex]?.slice(0, MAX_PREVIEW_CELL_LENGTH));
  const getRoleLabel = (value: AssignableRole | null): string =>
    t(value ? `importing.columns.field.${value}` : `importing.columns.unassigned.${kind}`);

  return (
    <>
      <ListRow
        label={title}
        description={joinMetadata(previewCells)}
        accessory={<Badge label={getRoleLabel(role)} tone={role ? 'primary' : 'neutral'} />}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={title}
        options={[null, ...ASSIGNABLE_ROLES[kind]].map(value => ({
          value,
          label: getRoleLabel(value),
        }))}
        value={role}
        onChange={onChangeRole}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
