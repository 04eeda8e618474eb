import { getDocumentKind } from '@tinlet/mobile/src/domain/attachments/fileNames';
import type { AttachmentDraft } from '@tinlet/mobile/src/domain/inventory/attachment';
import { Asset } from 'expo-asset';

import { SPITFIRE_ID } from './modelEdits';
import { hashBytes } from '../hashBytes';
import camouflagePhoto from './photos/camouflage.jpg';
import decalsPhoto from './photos/decals.jpg';
import primerPhoto from './photos/primer.jpg';

interface DemoFile {
  attachment: AttachmentDraft;
  content: Uint8Array<ArrayBuffer>;
}

const PAINTING_ORDER = 'Underside, ocean gray, dark green, sky band, yellow leading edges.\n';
const WHEEL_CHOCK_STL = `solid chock
facet normal 0 0 1
outer loop
vertex 0 0 0
vertex 8 0 0
vertex 0 5 0
endloop
endfacet
endsolid chock
`;

async function loadAsset(assetId: number): Promise<Uint8Array<ArrayBuffer>> {
  const response = await fetch(Asset.fromModule(assetId).uri);
  return new Uint8Array(await response.arrayBuffer());
}

async function createDemoFile(
  fileName: string,
  content: Uint8Array<ArrayBuffer>,
  diaryEntryId: string | null = null,
): Promise<DemoFile> {
  const attachment = {
    id: `demo-${fileName}`,
    modelId: SPITFIRE_ID,
    diaryEntryId,
    kind: fileName.endsWith('.jpg') ? 'photo' : getDocumentKind(fileName),
    fileName,
    bytes: content.length,
    drivePath: `/${fileName}`,
    contentHash: await hashBytes(content),
  };
  return { attachment, content };
}

export async function loadDemoFiles(): Promise<DemoFile[]> {
  const encoder = new TextEncoder();
  return Promise.all([
    createDemoFile('reference.jpg', await loadAsset(decalsPhoto)),
    createDemoFile('camouflage-pattern.jpg', await loadAsset(camouflagePhoto)),
    createDemoFile('primer.jpg', await loadAsset(primerPhoto), 'demo-entry-2026-11-02'),
    createDemoFile('painting-order.txt', encoder.encode(PAINTING_ORDER)),
    createDemoFile('wheel-chock.stl', encoder.encode(WHEEL_CHOCK_STL)),
  ]);
}
