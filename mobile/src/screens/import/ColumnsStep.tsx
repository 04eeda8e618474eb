import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TableColumns } from './TableColumns';
import {
  ActionBar,
  Button,
  ChipRow,
  ChoiceChips,
  InlineMessage,
  ScrollContent,
  Text,
} from '../../components/primitives';
import {
  hasRequiredColumns,
  type ImportKind,
  type ImportLayout,
} from '../../domain/import/importLayout';

interface ColumnsStepProps {
  initialLayout: ImportLayout;
  onConfirm: (layout: ImportLayout) => void;
}

const KINDS: ImportKind[] = ['paints', 'models'];

export function ColumnsStep({ initialLayout, onConfirm }: ColumnsStepProps): ReactNode {
  const { t } = useTranslation();
  const [layout, setLayout] = useState(initialLayout);
  const isComplete = hasRequiredColumns(layout);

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
        {layout.tables.map((table, index) => (
          <TableColumns
            key={index}
            kind={layout.kind}
            table={table}
            onChange={changed =>
              setLayout({
                ...layout,
                tables: layout.tables.map(other => (other === table ? changed : other)),
              })
            }
          />
        ))}
      </ScrollContent>
      <ActionBar>
        {!isComplete && (
          <InlineMessage tone="warning" message={t(`importing.columns.missing.${layout.kind}`)} />
        )}
        <Button
          label={t('importing.columns.confirm')}
          isDisabled={!isComplete}
          onPress={() => onConfirm(layout)}
        />
      </ActionBar>
    </>
  );
}
