import * as v from 'valibot';

import {
  type AppReference,
  appReferenceSchema,
  isSameApp,
  omitApp,
  toAppReference,
} from './appReference';

const MAX_CUSTOM_LABEL_LENGTH = 40;

/** Accepts a name as typed. An empty result stands for the app's own label. */
export const customLabelSchema = v.pipe(
  v.string(),
  v.transform((text) => text.trim().replace(/\s+/g, ' ')),
  v.maxCodePoints(MAX_CUSTOM_LABEL_LENGTH, `Use ${MAX_CUSTOM_LABEL_LENGTH} characters or fewer`),
);

export const appRenameSchema = v.object({
  ...appReferenceSchema.entries,
  customLabel: v.pipe(customLabelSchema, v.nonEmpty()),
});

export type AppRename = v.InferOutput<typeof appRenameSchema>;

export function getDisplayLabel(app: AppReference, renames: readonly AppRename[]): string {
  return renames.find((rename) => isSameApp(rename, app))?.customLabel ?? app.label;
}

/** A blank `text`, or the app's own label, removes the rename. Throws if `text` is too long. */
export function setRename(
  renames: readonly AppRename[],
  app: AppReference,
  text: string,
): AppRename[] {
  const customLabel = v.parse(customLabelSchema, text);
  const otherRenames = omitApp(renames, app);
  return customLabel === '' || customLabel === app.label
    ? otherRenames
    : [...otherRenames, { ...toAppReference(app), customLabel }];
}
