import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BrandGrid } from './BrandGrid';
import { StandardList } from './StandardList';
import { ScanButton } from '../../components/catalog/ScanButton';
import {
  ChipRow,
  ChoiceChips,
  Divider,
  IconButton,
  Screen,
  SearchBar,
  SearchButton,
  TabHeader,
} from '../../components/primitives';
import { CATALOG_SECTIONS, type CatalogSection } from '../../domain/catalog/paint';
import { useOpenCustomPaintEditor } from '../../hooks/catalog/useOpenCustomPaintEditor';
import type { ScreenProps } from '../../routes/appRoutes';

type CatalogTab = CatalogSection | 'standards';

const TABS: readonly CatalogTab[] = [...CATALOG_SECTIONS, 'standards'];

export function CatalogScreen({ navigation }: ScreenProps<'Catalog'>): ReactNode {
  const { t } = useTranslation();
  const openCustomPaintEditor = useOpenCustomPaintEditor();
  const [tab, setTab] = useState<CatalogTab>('model');
  const [standardQuery, setStandardQuery] = useState('');
  return (
    <Screen>
      <TabHeader
        isWide
        title={t('catalog.title')}
        actions={
          <IconButton
            icon={Plus}
            label={t('catalog.search.addCustomPaint')}
            onPress={openCustomPaintEditor}
          />
        }
      >
        {tab === 'standards' ? (
          <SearchBar
            placeholder={t('catalog.standards.findPlaceholder')}
            value={standardQuery}
            onChangeText={setStandardQuery}
          />
        ) : (
          <SearchButton
            placeholder={t('catalog.searchPlaceholder')}
            trailing={<ScanButton />}
            onPress={() => navigation.navigate('Search', { isStashFirst: false })}
          />
        )}
        <ChipRow>
          <ChoiceChips
            options={TABS.map(value => ({ value, label: t(`catalog.sections.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
        </ChipRow>
      </TabHeader>
      <Divider />
      {tab === 'standards' ? (
        <StandardList query={standardQuery} onChangeQuery={setStandardQuery} />
      ) : (
        <BrandGrid key={tab} section={tab} />
      )}
    </Screen>
  );
}
