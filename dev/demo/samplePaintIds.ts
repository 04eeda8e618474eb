/** Expands `{ typeId: 'xf-1 xf-2' }` to the ids that those paints have in the sample catalog. */
export function getSamplePaintIds(codesByTypeId: Record<string, string>): string[] {
  return Object.entries(codesByTypeId).flatMap(([typeId, codes]) =>
    codes.split(/\s+/).map(code => `${typeId}/${code}`),
  );
}
