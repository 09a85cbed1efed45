import pLimit from 'p-limit';

const MAX_CONCURRENT_REQUESTS = 4;
// One report can fail on its own, and must not block the others. More in a row than there
// are yearly reports is an outage.
const MAX_CONSECUTIVE_FAILURES = 12;

/**
 * Calls `request` for each range, four at a time, and passes each result to `onResult`, which runs
 * outside that limit. No request starts after a fatal error. Once all have settled, throws the
 * fatal error, or else resolves to the results that failed on their own.
 */
export async function runRequests(dateRanges, request, onResult) {
  const limit = pLimit(MAX_CONCURRENT_REQUESTS);
  let fatalError = null;
  const failures = [];
  let consecutiveFailureCount = 0;

  async function requestUnlessStopped(dateRange) {
    if (fatalError) return null;
    try {
      const result = await request(dateRange);
      if (result.error) failures.push(result);
      consecutiveFailureCount = result.error ? consecutiveFailureCount + 1 : 0;
      if (consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURES) fatalError ??= result.error;
      return result;
    } catch (error) {
      fatalError ??= error;
      return null;
    }
  }

  await Promise.all(
    dateRanges.map(async (dateRange) => {
      const result = await limit(requestUnlessStopped, dateRange);
      try {
        if (result) await onResult(result);
      } catch (error) {
        fatalError ??= error;
      }
    }),
  );
  if (fatalError) throw fatalError;
  return failures;
}
