export function listNames(elements = []) {
  return elements.map((element) => element.$['android:name']);
}

export function findByName(elements, name: string) {
  return elements.find((element) => element.$['android:name'] === name);
}

/** Returns the actions and categories of each `<intent-filter>` or `<intent>` element. */
export function listIntents(elements = []) {
  return elements.map(({ action, category }) => [...listNames(action), ...listNames(category)]);
}
