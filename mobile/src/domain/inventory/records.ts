export function omitRecord<T>(records: Record<string, T>, id: string): Record<string, T> {
  const remainingRecords = { ...records };
  delete remainingRecords[id];
  return remainingRecords;
}
