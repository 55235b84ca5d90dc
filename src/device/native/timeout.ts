/** Bounds a call into a web view, whose process can end without settling the promise. */
export function awaitWithTimeout<Value>(
  promise: Promise<Value>,
  timeoutMs: number,
  operationName: string,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`${operationName} did not settle within timeoutMs=${timeoutMs}`)),
      timeoutMs,
    );
    void promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
