import type { Model } from '../../domain/inventory/model';
import { joinMetadata } from '../joinMetadata';

/** For example "Tamiya 61033 · 1/48"; empty when the model has none of these fields. */
export function formatKit({
  maker,
  kitNumber,
  scaleDenominator,
}: Pick<Model, 'maker' | 'kitNumber' | 'scaleDenominator'>): string {
  return joinMetadata([
    [maker, kitNumber].filter(Boolean).join(' '),
    scaleDenominator !== null && `1/${scaleDenominator}`,
  ]);
}
