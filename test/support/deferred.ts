/** This replaces `Promise.withResolvers`, which Node 20 lacks. */
export function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve) => (deferred.resolve = resolve));
  return deferred;
}
