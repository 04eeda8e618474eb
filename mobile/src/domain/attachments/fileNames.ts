import type { AttachmentKind } from '../inventory/attachment';

const MODEL_3D_EXTENSIONS = [
  'stl',
  'obj',
  '3mf',
  'step',
  'stp',
  'ply',
  'glb',
  'gltf',
  'fbx',
  'usdz',
  'blend',
  'f3d',
  'scad',
  'gcode',
  'ctb',
  'lys',
];
const EXTENSION_PATTERN = /\.([a-z0-9]{1,8})$/i;
/** Reserved in a file name, or rejected by Android in the file URI that holds it. */
const UNSAFE_CHARACTER_PATTERN = /[\u0000-\u001f"%*/:<>?\\|#^[\]]/g;

/** File systems allow 255 bytes in a name, and one character takes up to 4. */
const MAX_BASE_NAME_LENGTH = 50;
const DEFAULT_BASE_NAME = 'file';
const UNIQUE_SUFFIX_LENGTH = 8;

/** Returns the lowercase extension without the dot, or an empty string. */
function getExtension(fileName: string): string {
  return EXTENSION_PATTERN.exec(fileName)?.[1]?.toLowerCase() ?? '';
}

export function replaceExtension(fileName: string, extension: string): string {
  return `${fileName.replace(EXTENSION_PATTERN, '')}.${extension}`;
}

/** An image that was picked as a file is a document, because it keeps its bytes. */
export function getDocumentKind(fileName: string): AttachmentKind {
  return MODEL_3D_EXTENSIONS.includes(getExtension(fileName)) ? 'model3d' : 'document';
}

/** Returns a name that is valid on the device and in both drives, and is not hidden. */
export function sanitizeFileName(fileName: string, suffix = ''): string {
  const safeName = fileName
    .replace(EXTENSION_PATTERN, '')
    .replace(UNSAFE_CHARACTER_PATTERN, '_')
    .replace(/^[.\s]+/, '');
  const baseName =
    Array.from(safeName).slice(0, MAX_BASE_NAME_LENGTH).join('') || DEFAULT_BASE_NAME;
  const extension = getExtension(fileName);
  return baseName + suffix + (extension && `.${extension}`);
}

export function createDrivePath(fileName: string, uuid: string): string {
  return `/${sanitizeFileName(fileName, `-${uuid.slice(0, UNIQUE_SUFFIX_LENGTH)}`)}`;
}
