import { isEqual, isPlainObject, union } from 'es-toolkit';

function getElementKey(element: unknown): unknown {
  return isPlainObject(element) ? (element.id ?? JSON.stringify(element)) : element;
}

function indexElements(elements: unknown[]): Map<unknown, unknown> {
  return new Map(elements.map(element => [getElementKey(element), element]));
}

function revertArray(current: unknown[], before: unknown[], after: unknown[]): unknown[] {
  const currentByKey = indexElements(current);
  const beforeByKey = indexElements(before);
  const afterByKey = indexElements(after);
  const result: unknown[] = current
    .map(element => {
      const key = getElementKey(element);
      return isEqual(element, afterByKey.get(key)) ? beforeByKey.get(key) : element;
    })
    .filter(element => element !== undefined);
  before.forEach((element, index) => {
    const key = getElementKey(element);
    if (!afterByKey.has(key) && !currentByKey.has(key)) result.splice(index, 0, element);
  });
  return result;
}

/**
 * Three-way merge of JSON values: reverts in current the change from before to after, and keeps
 * whatever changed again since. undefined represents an absent property.
 */
export function revertValue(current: unknown, before: unknown, after: unknown): unknown {
  if (isPlainObject(current) && isPlainObject(before) && isPlainObject(after)) {
    const result = { ...current };
    for (const key of union(Object.keys(before), Object.keys(after))) {
      result[key] = revertValue(current[key], before[key], after[key]);
      if (result[key] === undefined) delete result[key];
    }
    return result;
  }
  if (isEqual(current, after)) return before;
  if (Array.isArray(current) && Array.isArray(before) && Array.isArray(after)) {
    return revertArray(current, before, after);
  }
  return current;
}
