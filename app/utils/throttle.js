/** Returns a function that calls `callback`, and drops calls made within `intervalMs` of the last. */
export function throttle(callback, intervalMs) {
  let calledAt = -Infinity;
  return (value) => {
    if (Date.now() - calledAt < intervalMs) return;
    calledAt = Date.now();
    callback(value);
  };
}
