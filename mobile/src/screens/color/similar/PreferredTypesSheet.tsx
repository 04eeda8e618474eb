import { partition, uniq } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SheetSearchBar } from '../../../components/catalog/SheetSearchBar';
import { EmptyState, ListSheet, OptionRow } from '../../../components/primitives';
import type { Catalog } from '../../../domain/catalog/catalog';
import type { PaintType } from '../../../domain/catalog/paint';
import { formatTypeTitle } from '../../../domain/equivalents/preferredTypes';
import { normalizeText, splitWords } from '../../../domain/paintText/normalize';
import { useCatalog } from '../../../hooks/catalog/useCatalog';
import { useDispatchEdit } from '../../../hooks/inventory/useDispatchEdit';

interface PreferredTypesSheetProps {
  preferredTypes: readonly PaintType[];
  onClose: () => void;
}

/** Returns preferredTypes, then the main types of model paints, then the minor ones. */
function listTypes(preferredTypes: readonly PaintType[], catalog: Catalog): PaintType[] {
  const modelTypes = catalog.types.filter(type => catalog.getSectionOfType(type.id) === 'model');
  return uniq([...preferredTypes, ...partition(modelTypes, type => type.isMain).flat()]);
}

function filterTypes(types: PaintType[], query: string, catalog: Catalog): PaintType[] {
  const queryWords = splitWords(query);
  if (queryWords.length === 0) return types;
  return types.filter(type => {
    const brandAliases = catalog.getBrand(type.brandId)?.aliases ?? [];
    const text = normalizeText(
      [formatTypeTitle(type, catalog), ...type.aliases, ...brandAliases].join(' '),
    );
    return queryWords.every(word => text.includes(word));
  });
}

export function PreferredTypesSheet({
  preferredTypes,
  onClose,
}: PreferredTypesSheetProps): ReactNode {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const dispatchEdit = useDispatchEdit();
  const [query, setQuery] = useState('');
  // No row moves while the sheet is open.
  const [types] = useState(() => listTypes(preferredTypes, catalog));

  return (
    <ListSheet
      isVisible
      title={t('equivalents.section.preferred')}
      header={<SheetSearchBar placeholder={t('equivalents.ranges.search')} onChange={setQuery} />}
      data={filterTypes(types, query, catalog)}
      keyExtractor={type => type.id}
      renderItem={({ item: type }) => {
        const isPreferred = preferredTypes.includes(type);
        return (
          <OptionRow
            role="checkbox"
            label={formatTypeTitle(type, catalog)}
            description={t('common.paintCount', { count: catalog.getGroupCountOfType(type.id) })}
            isSelected={isPreferred}
            onPress={() =>
              void dispatchEdit({
                type: 'setTypePreferred',
                typeId: type.id,
                isPreferred: !isPreferred,
              })
            }
          />
        );
      }}
      ListEmptyComponent={<EmptyState title={t('equivalents.ranges.noResults')} />}
      onClose={onClose}
    />
  );
}
