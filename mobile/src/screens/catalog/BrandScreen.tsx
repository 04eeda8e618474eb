import { sortBy } from 'es-toolkit';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';

import { PaintTypeRow } from './PaintTypeRow';
import { NotInCatalog } from '../../components/catalog/NotInCatalog';
import {
  CardSegment,
  Divider,
  Header,
  Screen,
  SearchButton,
  SectionHeader,
  useContentStyle,
} from '../../components/primitives';
import { CATALOG_SECTIONS } from '../../domain/catalog/paint';
import { getTypesInSection } from '../../domain/catalog/sections';
import { useCatalog } from '../../hooks/catalog/useCatalog';
import type { ScreenProps } from '../../routes/appRoutes';
import { spacing } from '../../theme/tokens.generated';

export function BrandScreen({ navigation, route }: ScreenProps<'Brand'>): ReactNode {
  const { t } = useTranslation();
  const { brandId, section: firstSection } = route.params;
  const catalog = useCatalog();
  const contentStyle = useContentStyle();
  const brand = catalog.getBrand(brandId);
  const sections = useMemo(
    () =>
      sortBy(
        CATALOG_SECTIONS.map(name => ({ name, data: getTypesInSection(catalog, brandId, name) })),
        [({ name }) => name !== firstSection],
      ).filter(({ data }) => data.length > 0),
    [catalog, brandId, firstSection],
  );
  if (!brand) return <NotInCatalog />;

  return (
    <Screen>
      <Header title={brand.name}>
        <SearchButton
          placeholder={t('catalog.brand.searchPlaceholder')}
          onPress={() =>
            navigation.push('Search', { isStashFirst: false, query: `${brand.name} ` })
          }
        />
      </Header>
      <Divider />
      <SectionList
        sections={sections}
        keyExtractor={type => type.id}
        renderSectionHeader={({ section }) =>
          sections.length > 1 ? (
            <SectionHeader
              title={t(`catalog.sections.${section.name}`)}
              style={[styles.sectionHeader, section !== sections[0] && styles.laterSectionHeader]}
            />
          ) : null
        }
        renderItem={({ item, index, section }) => (
          <CardSegment isFirst={index === 0} isLast={index === section.data.length - 1}>
            <PaintTypeRow type={item} />
          </CardSegment>
        )}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={contentStyle}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sectionHeader: { paddingBottom: 10 },
  laterSectionHeader: { paddingTop: spacing.xl },
});
