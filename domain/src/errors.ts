export const HTTP_STATUS_BY_ERROR_CODE = {
  VALIDATION_FAILED: 400,
  INVALID_VERIFICATION_CODE: 400,
  INVALID_CREDENTIALS: 401,
  UNAUTHENTICATED: 401,
  ACCOUNT_DISABLED: 403,
  FORBIDDEN: 403,
  NOT_FOUND: 404,
  STATUS_CONFLICT: 409,
  AIRCRAFT_UNAVAILABLE: 409,
  INCIDENT_CLOSED: 409,
  DUPLICATE_RECORD: 409,
  LAST_ADMINISTRATOR: 409,
  PAYLOAD_TOO_LARGE: 413,
  RATE_LIMITED: 429,
  INTERNAL_ERROR: 500,
  SERVICE_UNAVAILABLE: 503,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

/** Maps a field path such as `scene.patientCount` to the text shown under that field. */
export type FieldErrors = Record<string, string>;

export interface ErrorResponse {
  error: {
    code: ErrorCode;
    message: string;
    fields?: FieldErrors;
    /** The headers of an imported file whose columns were not recognized. */
    headers?: string[];
  };
}
