const disposers: (() => void)[] = [];

/** Registers clean-up work that runs after the current test. */
export function disposeAfterTest(dispose: () => void): void {
  disposers.push(dispose);
}

export function disposeTestRuntimes(): void {
  disposers.splice(0).forEach((dispose) => dispose());
}
