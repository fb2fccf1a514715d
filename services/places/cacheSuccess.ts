/** Shares one call of `load` between all callers. After a rejection, the next call loads again. */
export function cacheSuccess<Result>(load: () => Promise<Result>): () => Promise<Result> {
  let cachedResult: Promise<Result> | null = null;
  return () =>
    (cachedResult ??= load().catch((error: unknown) => {
      cachedResult = null;
      throw error;
    }));
}
