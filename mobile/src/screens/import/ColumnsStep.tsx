import { range } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ColumnRow } from './ColumnRow';
import {
  ActionBar,
  Button,
  ChipRow,
  ChoiceChips,
  InlineMessage,
  RowGroup,
  ScrollContent,
  SwitchRow,
  Text,
} from '../../components/primitives';
import {
  assignColumn,
  hasRequiredColumns,
  type ImportKind,
} from '../../domain/import/parsing/columns';
import { countColumns } from '../../domain/import/parsing/suggestLayout';
import type { ImportTable } from '../../domain/import/readImport';

interface ColumnsStepProps {
  table: ImportTable;
  onConfirm: (table: ImportTable) => void;
}

const KINDS: ImportKind[] = ['paints', 'models'];

export function ColumnsStep({
  table: { rows, layout: initialLayout },
  onConfirm,
}: ColumnsStepProps): ReactNode {
  const { t } = useTranslation();
  const [layout, setLayout] = useState(initialLayout);
  const isComplete = hasRequiredColumns(layout);
  const headerRowIndex = Math.max(0, initialLayout.headerRowIndex);

  return (
    <>
      <ScrollContent>
        <Text color="secondaryText">{t('importing.columns.intro')}</Text>
        <ChipRow isWrapping>
          <ChoiceChips
            options={KINDS.map(kind => ({
              value: kind,
              label: t(`importing.columns.kind.${kind}`),
            }))}
            value={layout.kind}
            onChange={kind => setLayout({ ...layout, kind })}
          />
        </ChipRow>
        <RowGroup>
          {range(countColumns(rows)).map(columnIndex => (
            <ColumnRow
              key={columnIndex}
              table={{ rows, layout }}
              columnIndex={columnIndex}
              onChangeField={field =>
                setLayout({ ...layout, columns: assignColumn(layout.columns, columnIndex, field) })
              }
            />
          ))}
        </RowGroup>
        <RowGroup>
          <SwitchRow
            label={t('importing.columns.hasHeader')}
            value={layout.headerRowIndex >= 0}
            onChange={hasHeader =>
              setLayout({ ...layout, headerRowIndex: hasHeader ? headerRowIndex : -1 })
            }
          />
        </RowGroup>
      </ScrollContent>
      <ActionBar>
        {!isComplete && (
          <InlineMessage tone="warning" message={t(`importing.columns.missing.${layout.kind}`)} />
        )}
        <Button
          label={t('importing.columns.confirm')}
          isDisabled={!isComplete}
          onPress={() => onConfirm({ rows, layout })}
        />
      </ActionBar>
    </>
  );
}
