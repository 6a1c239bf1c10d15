/**
 * Joins an object of queries into one for QueryView. Its `data` has the same keys, and is undefined
 * until every query has data, or null if one of them found no document.
 */
export function combineQueries(queriesByName) {
  const queries = Object.values(queriesByName);
  const refetch = () => Promise.all(queries.map((query) => query.refetch()));
  if (queries.some((query) => query.data === null)) return { data: null, refetch };

  const unresolvedQueries = queries.filter((query) => query.data === undefined);
  if (unresolvedQueries.length > 0) {
    const { fetchStatus, isError, error } =
      unresolvedQueries.find((query) => query.isError) ?? unresolvedQueries[0];
    return { data: undefined, fetchStatus, isError, error, refetch };
  }

  const entries = Object.entries(queriesByName).map(([name, query]) => [name, query.data]);
  return { data: Object.fromEntries(entries), refetch };
}
