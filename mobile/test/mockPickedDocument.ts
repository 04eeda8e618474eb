import type { FakeAdapters } from './createFakeAdapters';

export function mockPickedDocument(
  { documentPicker }: FakeAdapters,
  fileName: string,
  text: string,
) {
  const bytes = Uint8Array.from(Buffer.from(text));
  documentPicker.pickDocument.mockResolvedValue({
    uri: `file:///${fileName}`,
    fileName,
    byteCount: bytes.length,
  });
  documentPicker.readBytes.mockResolvedValue(bytes);
}
