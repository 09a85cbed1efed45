/**
 * A failed request. `kind` is one of: unauthorized, missingRole, agreementRequired, invalidVendor,
 * outdatedVersion, noSales, notYetAvailable, expired, rateLimited, serverError, invalidResponse,
 * timeout, offline, unexpected. `detail` is Apple's own explanation, if it sent one.
 */
export class SalesApiError extends Error {
  constructor(kind, { status = null, detail = '', retryAfterMs = null, version = null } = {}) {
    super(`App Store Connect request failed: kind=${kind}, status=${status}.`);
    this.name = 'SalesApiError';
    Object.assign(this, { kind, status, detail, retryAfterMs, version });
  }
}

const LATEST_VERSION_PATTERN = /latest version for this report is (\d+_\d+)/i;
const AGREEMENT_CODE_PATTERN = /REQUIRED_AGREEMENTS_MISSING_OR_EXPIRED|PLA_NOT_VALID/;

function getErrorKind(status, code, detail) {
  if (status === 400 && /invalid vendor number/i.test(detail)) return 'invalidVendor';
  if (status === 400 && LATEST_VERSION_PATTERN.test(detail)) return 'outdatedVersion';
  if (status === 401) return 'unauthorized';
  if (status === 403)
    return AGREEMENT_CODE_PATTERN.test(code) ? 'agreementRequired' : 'missingRole';
  if (status === 404 && /no sales for the date specified/i.test(detail)) return 'noSales';
  if (status === 404 && /not available yet/i.test(detail)) return 'notYetAvailable';
  if (status === 410) return 'expired';
  if (status === 429) return 'rateLimited';
  return status >= 500 ? 'serverError' : 'unexpected';
}

/** Returns the parsed JSON body, or null if it is not JSON, as a 5xx body may not be. */
export function parseJsonBody(bytes) {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    return null;
  }
}

/** Retry-After is a number of seconds or an HTTP date. */
function parseRetryAfter(header) {
  const delayMs = /^\d+$/.test(header) ? header * 1000 : Date.parse(header) - Date.now();
  return delayMs > 0 ? delayMs : null;
}

export function createResponseError(response, bytes) {
  const { code = '', detail = '' } = parseJsonBody(bytes)?.errors?.[0] ?? {};
  return new SalesApiError(getErrorKind(response.status, code, detail), {
    status: response.status,
    detail,
    retryAfterMs: parseRetryAfter(response.headers.get('Retry-After') ?? ''),
    version: LATEST_VERSION_PATTERN.exec(detail)?.[1],
  });
}
