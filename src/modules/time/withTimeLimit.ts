/** Settles as the work does, or rejects once it has taken too long. The work itself goes on. */
export function withTimeLimit<T>(limitMs: number, work: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`No answer in ${limitMs} ms.`)), limitMs);
    void work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
