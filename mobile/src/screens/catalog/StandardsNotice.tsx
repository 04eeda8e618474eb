import Info from 'lucide-react-native/icons/info';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { ListRow, RowGroup, Sheet, Text } from '../../components/primitives';
import { useCatalog } from '../../hooks/catalog/useCatalog';

/** Opens the sources and the copyright notice of the standards' colors. */
export function StandardsNotice({ style }: { style: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslation();
  const { standardsNotice } = useCatalog();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <>
      <RowGroup style={style}>
        <ListRow
          icon={Info}
          label={t('catalog.standards.noticeTitle')}
          description={t('catalog.standards.noticeHint')}
          onPress={() => setIsVisible(true)}
        />
      </RowGroup>
      <Sheet
        isVisible={isVisible}
        title={t('catalog.standards.noticeTitle')}
        onClose={() => setIsVisible(false)}
      >
        <Text variant="metadata" color="secondaryText">
          {standardsNotice}
        </Text>
        <Text variant="metadata" color="tertiaryText">
          {t('settings.about.standardsFooter')}
        </Text>
      </Sheet>
    </>
  );
}
