import { ApiError, type ApiErrorCode } from '@/api/ApiError';

const ERROR_TEXTS: Record<ApiErrorCode, string> = {
  VALIDATION_FAILED: 'Check what you entered and try again.',
  INVALID_VERIFICATION_CODE: 'This code is wrong, used or expired. Check it, or ask for a new one.',
  INVALID_CREDENTIALS: 'Wrong email or password.',
  UNAUTHENTICATED: 'Your session has ended. Sign in again.',
  ACCOUNT_DISABLED: 'Your account is disabled. Ask your administrator.',
  FORBIDDEN: 'Your role doesn’t allow this.',
  NOT_FOUND: 'This is no longer available.',
  STATUS_CONFLICT: 'Status already changed',
  AIRCRAFT_UNAVAILABLE: 'This aircraft is on a mission or out of service.',
  INCIDENT_CLOSED: 'This incident is closed.',
  DUPLICATE_RECORD: 'This already exists.',
  LAST_ADMINISTRATOR: 'Your organization needs at least one active administrator.',
  PAYLOAD_TOO_LARGE: 'This is too large to send.',
  RATE_LIMITED: 'Too many attempts. Wait a few minutes and try again.',
  INTERNAL_ERROR: 'Something went wrong. Try again.',
  SERVICE_UNAVAILABLE: 'Liftline is unavailable right now. Try again.',
  TIMEOUT: 'No answer from Liftline. Check your connection.',
  NETWORK_ERROR: 'Can’t reach Liftline. Check your connection.',
};

export function getErrorCodeText(code: ApiErrorCode): string {
  return ERROR_TEXTS[code];
}

/** Returns the text that the user sees for a failed call. */
export function getErrorText(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return ERROR_TEXTS.INTERNAL_ERROR;
  }
  const [firstFieldError] = Object.values(error.details.fields ?? {});
  // A newer server can send a code that this version of the app does not know.
  return firstFieldError ?? ERROR_TEXTS[error.code] ?? ERROR_TEXTS.INTERNAL_ERROR;
}
