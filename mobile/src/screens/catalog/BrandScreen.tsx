import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';

import { BrandSetsLink } from './BrandSetsLink';
import { PaintTypeRow } from './PaintTypeRow';
import { useTypeSections } from './useTypeSections';
import { NotInCatalog } from '../../components/catalog/NotInCatalog';
import {
  Button,
  CardSegment,
  Divider,
  Header,
  Screen,
  SearchButton,
  SectionHeader,
  useContentStyle,
} from '../../components/primitives';
import { useCatalog } from '../../hooks/catalog/useCatalog';
import type { ScreenProps } from '../../routes/appRoutes';
import { spacing } from '../../theme/tokens.generated';

export function BrandScreen({ navigation, route }: ScreenProps<'Brand'>): ReactNode {
  const { t } = useTranslation();
  const { brandId, section: firstSection } = route.params;
  const catalog = useCatalog();
  const contentStyle = useContentStyle();
  const brand = catalog.getBrand(brandId);
  const { sections, expandSection } = useTypeSections(brandId, firstSection);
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
        renderSectionFooter={({ section: { name, data, typeCount } }) =>
          data.length < typeCount ? (
            <Button
              variant="secondary"
              size="medium"
              icon={ChevronDown}
              label={t('catalog.brand.showAllTypes', { typeCount })}
              onPress={() => expandSection(name)}
              style={styles.expandButton}
            />
          ) : null
        }
        ListHeaderComponent={<BrandSetsLink brandId={brandId} />}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={contentStyle}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sectionHeader: { paddingBottom: 10 },
  expandButton: { marginTop: spacing.md },
  laterSectionHeader: { paddingTop: spacing.xl },
});
