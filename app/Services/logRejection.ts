/** Logs the failure of a native call whose result no caller awaits. */
export function logRejection(operationName: string, operation: Promise<unknown>): void {
  operation.catch((error: unknown) => console.warn(`${operationName} failed`, error));
}
