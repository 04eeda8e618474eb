import type { LucideIcon } from 'lucide-react-native';
import Flag from 'lucide-react-native/icons/flag';
import Globe from 'lucide-react-native/icons/globe';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getCountryName } from '../../domain/shops/countryNames';
import { isShopFlagged, type Shop } from '../../domain/shops/shop';
import { buildMapsUrl, buildPhoneUrl, formatWebsite, isWebUrl } from '../../domain/shops/shopLinks';
import { useOpenUrl } from '../../hooks/device/useOpenUrl';
import { useLanguage } from '../../hooks/localization/useLanguage';
import { useAdapters, useServices, useShopStore } from '../../store/services';
import { sizes, spacing } from '../../theme/tokens.generated';
import { joinMetadata } from '../joinMetadata';
import { Button, Card, Icon, IconTile, InlineMessage, Text, Touchable } from '../primitives';

interface ContactLineProps {
  icon: LucideIcon;
  text: string;
  url?: string;
}

function ContactLine({ icon, text, url }: ContactLineProps): ReactNode {
  const openUrl = useOpenUrl();
  const content = (
    <>
      <Icon icon={icon} size={18} color="tertiaryText" />
      <Text weight={url ? 500 : 400} color={url ? 'text' : 'secondaryText'} style={styles.fill}>
        {text}
      </Text>
    </>
  );
  if (!url) return <View style={styles.line}>{content}</View>;
  return (
    <Touchable role="link" onPress={() => openUrl(url)} style={styles.line}>
      {content}
    </Touchable>
  );
}

/** Shows the directory's current entry for storedShop, or storedShop itself when there is none. */
export function ShopCard({ shop: storedShop }: { shop: Shop }): ReactNode {
  const { t } = useTranslation();
  const { device } = useAdapters();
  const { serverUrl } = useServices();
  const language = useLanguage();
  const openUrl = useOpenUrl();
  const listedShop = useShopStore(state => state.shopsById[storedShop.id]);
  const isRemoved = useShopStore(state => state.status === 'loaded') && !listedShop;
  const shop = listedShop ?? storedShop;

  return (
    <Card aria-label={shop.name}>
      <View style={styles.line}>
        <IconTile icon={Store} />
        <View style={styles.fill}>
          <Text variant="header">{shop.name}</Text>
          <Text variant="metadata" color="tertiaryText">
            {joinMetadata([
              getCountryName(shop.country, language),
              shop.hasWebshop && t('shops.webshop'),
              isRemoved && t('shops.removed'),
            ])}
          </Text>
        </View>
      </View>
      {isShopFlagged(shop, device.getLocale().regionCode) && (
        <InlineMessage tone="warning" icon={Flag} message={t('shops.flagMessage')} />
      )}
      <View>
        <ContactLine icon={MapPin} text={shop.address} />
        {shop.phone !== null && (
          <ContactLine icon={Phone} text={shop.phone} url={buildPhoneUrl(shop.phone)} />
        )}
        {shop.websites.filter(isWebUrl).map(url => (
          <ContactLine key={url} icon={Globe} text={formatWebsite(url)} url={url} />
        ))}
      </View>
      <View style={styles.buttons}>
        <Button
          label={t('shops.openInMaps')}
          icon={Navigation}
          variant="secondary"
          size="medium"
          onPress={() => openUrl(buildMapsUrl(shop, device.platform))}
        />
        {!isRemoved && (
          <Button
            label={t('shops.suggestCorrection')}
            variant="text"
            size="small"
            onPress={() => openUrl(`${serverUrl}/shops/${encodeURIComponent(shop.id)}/correct`)}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  fill: { flex: 1 },
  buttons: { gap: spacing.xs },
});
