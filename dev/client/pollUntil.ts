const TIMEOUT_MS = 60_000;
const INTERVAL_MS = 50;

/** Calls `getValue` until it returns a value other than undefined. */
export async function pollUntil<Value>(
  description: string,
  getValue: () => Promise<Value | undefined>,
): Promise<Value> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value !== undefined) {
      return value;
    }
    await new Promise<void>(resolve => setTimeout(resolve, INTERVAL_MS));
  }
  throw new Error(`Timed out after ${TIMEOUT_MS} ms waiting for ${description}`);
}
