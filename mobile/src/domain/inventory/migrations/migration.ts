import type { JsonObject } from '../jsonChange';

/**
 * Converts data to the next format. A migration imports no schema, because the schemas describe only
 * the current format. It may throw on malformed data.
 */
export interface Migration {
  migrateInventory(inventory: JsonObject): JsonObject;
  /** The inventory of a restoreInventory edit goes through migrateInventory instead. */
  migrateEdit(edit: JsonObject): JsonObject;
}
