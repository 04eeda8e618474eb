import { useTranslation } from 'react-i18next';

import { describeQualifier } from '../../../domain/catalog/describePaint';
import type { Paint } from '../../../domain/catalog/paint';
import { formatBrandAndCode } from '../../../domain/lists/formatPaint';
import { useAttributeLabel } from '../../../hooks/catalog/useAttributeLabel';
import { useGetOwnership } from '../../../hooks/inventory/useOwnership';
import { useSuppliesToBuy } from '../../../hooks/inventory/useSupplies';
import { useLanguage } from '../../../hooks/localization/useLanguage';

type FormatToBuyDetails = (paints: readonly Paint[], options: { hasSupplies: boolean }) => string[];

/** Formats the paragraphs that follow the shared paints, whose own lines have a fixed format. */
export function useFormatToBuyDetails(): FormatToBuyDetails {
  const { t } = useTranslation();
  const language = useLanguage();
  const getAttributeLabel = useAttributeLabel();
  const getOwnership = useGetOwnership();
  const supplyLines = useSuppliesToBuy().map(({ text, quantity }) =>
    quantity > 1 ? `${text} × ${quantity}` : text,
  );

  return (paints, { hasSupplies }) => {
    const quantities = paints.flatMap(paint => {
      const { toBuyQuantity } = getOwnership().getGroupState(paint);
      const title = formatBrandAndCode(
        paint,
        language,
        describeQualifier(paint, getAttributeLabel),
      );
      return toBuyQuantity > 1 ? `${title} × ${toBuyQuantity}` : [];
    });
    const paragraphs: string[] = [];
    if (quantities.length > 0) {
      paragraphs.push(t('lists.shopping.severalPots', { paints: quantities.join(', ') }));
    }
    if (hasSupplies && supplyLines.length > 0) paragraphs.push(supplyLines.join('\n'));
    return paragraphs;
  };
}
