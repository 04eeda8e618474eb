import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ColumnRow } from './ColumnRow';
import { RowGroup, SectionHeader, SwitchRow } from '../../components/primitives';
import type { ImportKind } from '../../domain/import/importLayout';
import { assignRole, type Table } from '../../domain/paintText/layout/findColumnRoles';

interface TableColumnsProps {
  kind: ImportKind;
  table: Table;
  onChange: (table: Table) => void;
}

function toggleHeader({ header, rows, ...table }: Table): Table {
  return header
    ? { ...table, header: null, rows: [header, ...rows] }
    : { ...table, header: rows[0] ?? null, rows: rows.slice(1) };
}

export function TableColumns({ kind, table, onChange }: TableColumnsProps): ReactNode {
  const { t } = useTranslation();
  const { sheet, header, roles } = table;
  if (roles.length === 0) return null;
  return (
    <>
      {sheet.name !== '' && <SectionHeader title={sheet.name} />}
      <RowGroup>
        {roles.map((_, columnIndex) => (
          <ColumnRow
            key={columnIndex}
            kind={kind}
            table={table}
            columnIndex={columnIndex}
            onChangeRole={role =>
              onChange({ ...table, roles: assignRole(roles, columnIndex, role) })
            }
          />
        ))}
        <SwitchRow
          label={t('importing.columns.hasHeader')}
          value={header !== null}
          onChange={() => onChange(toggleHeader(table))}
        />
      </RowGroup>
    </>
  );
}
