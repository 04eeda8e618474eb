import type { components, paths } from '@tinlet/mobile/src/services/api/schema.generated';

export type Schemas = components['schemas'];
export type SnapshotUpload =
  paths['/snapshot']['put']['requestBody']['content']['application/json'];
export type PatchUpload =
  paths['/snapshot/patches']['post']['requestBody']['content']['application/json'];

export function buildError(code: string, message: string): Schemas['ErrorResponse'] {
  return { error: { code, message } };
}
