/**
 * A browser scrolls even a clipping view to reveal a focused field, which Android does not.
 * That displaces a sheet whose field takes the focus while the sheet slides in.
 */
export function installFocusWithoutScroll(): void {
  HTMLInputElement.prototype.focus = function focus(this: HTMLInputElement): void {
    HTMLElement.prototype.focus.call(this, { preventScroll: true });
  };
}
