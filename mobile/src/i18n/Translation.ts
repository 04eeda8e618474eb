import type { en } from './locales/en';

/** Replaces an English plural key such as `parts_one` with one key for each Category. */
type TranslatedKey<
  Key,
  Category extends Intl.LDMLPluralRule,
> = Key extends `${infer Name}_${'one' | 'other'}` ? `${Name}_${Category}` : Key;

/** Each English key, for a language whose plural categories are Category. */
export type Translation<Category extends Intl.LDMLPluralRule, Source = typeof en> = {
  [Key in keyof Source as TranslatedKey<Key, Category>]: Source[Key] extends string
    ? string
    : Translation<Category, Source[Key]>;
};
