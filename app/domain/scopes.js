/** A scope is an app's SKU, or this value for the whole account. No SKU is empty. */
export const ACCOUNT_SCOPE = '';

/** Returns the display name of `scope`, or null if `apps` has no app with that SKU. */
export function getScopeName(scope, apps) {
  if (scope === ACCOUNT_SCOPE) return 'Account';
  return apps.find((app) => app.sku === scope)?.name ?? null;
}
