const GENERIC_SEGMENTS = ['com', 'org', 'net', 'android', 'app', 'apps', 'mobile', 'client'];

/** "Instagram" for `com.instagram.android`. For a package that was never listed with a label. */
export function guessAppLabel(packageName: string): string {
  const segments = packageName.split('.').filter((name) => !GENERIC_SEGMENTS.includes(name));
  const name = (segments.at(-1) ?? packageName).replaceAll('_', ' ');
  return name.charAt(0).toUpperCase() + name.slice(1);
}
