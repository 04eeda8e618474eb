import { joinMetadata } from '../../components/joinMetadata';
import type { Attachment } from '../../domain/inventory/attachment';
import { useFormatters } from '../../hooks/localization/useFormatters';
import { useInventoryStore } from '../../store/services';

/** The name of the attachment's model, and the file's size. */
export function useFileSummary({ modelId, bytes }: Attachment): string {
  const { formatBytes } = useFormatters();
  const modelName = useInventoryStore(state => state.inventory.models[modelId]?.name);
  return joinMetadata([modelName, formatBytes(bytes)]);
}
