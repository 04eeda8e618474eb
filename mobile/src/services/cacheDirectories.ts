export const CATALOG_DIRECTORY = 'catalog';
export const SHOP_DIRECTORY = 'shops';

/**
 * FileStore directories whose content can be fetched again, and so stays out of the device backup.
 * They are not in the system's cache directory, which can be purged while the device is offline.
 */
export const CACHE_DIRECTORIES = [CATALOG_DIRECTORY, SHOP_DIRECTORY];
