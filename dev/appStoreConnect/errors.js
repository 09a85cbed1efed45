/** Apple's error responses as `[status, code, detail]`. */
export const ERRORS = {
  invalidVendor: [400, 'PARAMETER_ERROR.INVALID', 'Invalid vendor number specified. Try again.'],
  invalidParameter: [400, 'PARAMETER_ERROR.INVALID', 'A parameter has an invalid value.'],
  outdatedVersion: [
    400,
    'PARAMETER_ERROR.INVALID',
    'The version parameter you have specified is invalid. The latest version for this report is 1_1.',
  ],
  unauthorized: [401, 'NOT_AUTHORIZED', 'Provide a properly configured and signed bearer token.'],
  missingRole: [403, 'FORBIDDEN_ERROR', 'The API key in use does not allow this request.'],
  agreementRequired: [
    403,
    'FORBIDDEN.REQUIRED_AGREEMENTS_MISSING_OR_EXPIRED',
    'This request requires an in-effect agreement.',
  ],
  noSales: [404, 'NOT_FOUND', 'There were no sales for the date specified.'],
  notYetAvailable: [404, 'NOT_FOUND', 'Report is not available yet.'],
  unknownPath: [404, 'NOT_FOUND', 'The path provided does not match a defined resource type.'],
  notAcceptable: [406, 'NOT_ACCEPTABLE', 'The provided Accept header is not supported.'],
  expired: [410, 'GONE_ERROR', 'Report is no longer available.'],
  rateLimited: [429, 'RATE_LIMIT_EXCEEDED', 'The request rate limit has been reached.'],
  serverError: [500, 'UNEXPECTED_ERROR', 'An unexpected error occurred on the server side.'],
};
