/** What the user reads for each kind of failed request. `isKeyProblem` offers to replace the key. */
const SYNC_ERROR_TEXTS = {
  unauthorized: {
    title: 'Key rejected, check IDs',
    advice:
      'The key may be revoked, or the issuer ID, key ID and key file may not belong together.',
    isKeyProblem: true,
  },
  missingRole: {
    title: 'Key lacks the Sales role',
    advice:
      'Create a team key with the Sales, Finance or Admin role. Individual keys can’t read reports.',
    isKeyProblem: true,
  },
  agreementRequired: {
    title: 'An agreement needs accepting',
    advice:
      'Your key is fine. The Account Holder must accept the latest agreement in App Store Connect.',
  },
  invalidVendor: {
    title: 'Vendor number not recognised',
    advice: 'Use the vendor number from Payments and Financial Reports, not the provider ID.',
    isKeyProblem: true,
  },
  rateLimited: {
    title: 'Apple is limiting requests',
    advice: 'Wait a few minutes, then try again.',
  },
  serverError: {
    title: 'App Store Connect had a problem',
    advice: 'Try again later. If it keeps happening, check the vendor number.',
  },
  timeout: {
    title: 'App Store Connect didn’t answer',
    advice: 'Check your connection and try again.',
  },
  offline: { title: 'You seem to be offline', advice: 'Check your connection and try again.' },
  invalidResponse: { title: 'A report arrived damaged', advice: 'Try again to load it.' },
  device: {
    title: 'Something went wrong on this device',
    advice: 'Nothing has been lost. Check that it has free storage, then try again.',
  },
};

/** Reduces an error to what the store may hold. Only SalesApiError has a kind of its own. */
export function summarizeSyncError({ kind = 'device', detail = '' }) {
  return { kind, detail };
}

/** For any other kind, Apple's own `detail` is the advice. */
export function getSyncErrorText({ kind, detail }) {
  return (
    SYNC_ERROR_TEXTS[kind] ?? {
      title: 'App Store Connect refused the request',
      advice: detail || 'Try again later.',
    }
  );
}
