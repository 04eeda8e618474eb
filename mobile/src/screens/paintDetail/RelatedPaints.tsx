import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { joinMetadata } from '../../components/joinMetadata';
import { PaintRow } from '../../components/paint/PaintRow';
import { InlineMessage, RowGroup, Section } from '../../components/primitives';
import type { Paint } from '../../domain/catalog/paint';
import { getPaintState } from '../../domain/inventory/paintState';
import { useCatalog } from '../../hooks/catalog/useCatalog';
import { usePaint } from '../../hooks/catalog/usePaints';
import { useInventoryStore } from '../../store/services';

function useOtherVariants(paint: Paint): Paint[] {
  return useCatalog()
    .getVariants(paint)
    .filter(variant => variant.id !== paint.id);
}

/** Returns a function that names what sets a variant apart from paint. */
function useDescribeVariant(paint: Paint): (variant: Paint) => string {
  const { t } = useTranslation();
  return ({ volumeMl, code }) =>
    joinMetadata([
      volumeMl !== null && t('catalog.detail.volume', { volumeMl }),
      code !== paint.code && code,
    ]);
}

export function OwnedVariantNotice({ paint }: { paint: Paint }): ReactNode {
  const { t } = useTranslation();
  const variants = useOtherVariants(paint);
  const describeVariant = useDescribeVariant(paint);
  const ownedVariant = useInventoryStore(({ inventory }) =>
    variants.find(variant => getPaintState(inventory, variant.id).owned),
  );
  if (!ownedVariant) return null;
  return (
    <InlineMessage
      tone="success"
      icon={Check}
      title={t('catalog.detail.variantOwned')}
      message={describeVariant(ownedVariant)}
    />
  );
}

export function VariantSection({ paint }: { paint: Paint }): ReactNode {
  const { t } = useTranslation();
  const variants = useOtherVariants(paint);
  const describeVariant = useDescribeVariant(paint);
  if (variants.length === 0) return null;
  return (
    <Section title={t('catalog.detail.variants')}>
      <RowGroup>
        {variants.map(variant => (
          <PaintRow key={variant.id} paint={variant} note={describeVariant(variant)} />
        ))}
      </RowGroup>
    </Section>
  );
}

export function ReplacementSection({ paint }: { paint: Paint }): ReactNode {
  const { t } = useTranslation();
  const replacement = usePaint(paint.replacementId);
  if (!replacement) return null;
  return (
    <Section title={t('catalog.detail.replacement')}>
      <RowGroup>
        <PaintRow paint={replacement} />
      </RowGroup>
    </Section>
  );
}
