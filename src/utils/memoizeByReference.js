/** Caches `getValue(object)` for as long as `object` is reachable. `object` must be immutable. */
export function memoizeByReference(getValue) {
  const valuesByObject = new WeakMap();
  return (object) => {
    let value = valuesByObject.get(object);
    if (value === undefined) {
      value = getValue(object);
      valuesByObject.set(object, value);
    }
    return value;
  };
}
