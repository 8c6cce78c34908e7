import type {ErrorDetail} from './generatedApi';

/** The error of every failed request. */
export type ApiError =
  /** No response, or one that did not come from the API, such as a Wi-Fi portal's page. */
  | {kind: 'unreachable'}
  | {kind: 'timeout'}
  | {kind: 'serverError'; status: number}
  /** A 4xx response. */
  | {kind: 'refused'; status: number; errors: ErrorDetail[]};

export function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'kind' in error;
}

export function isConnectionError(error: unknown): boolean {
  return isApiError(error) && (error.kind === 'unreachable' || error.kind === 'timeout');
}

export function getErrorDetails(error: unknown): ErrorDetail[] {
  return isApiError(error) && error.kind === 'refused' ? error.errors : [];
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return getErrorDetails(error).some(detail => detail.code === code);
}

/** The HTTP status, if the API answered. */
export function getErrorStatus(error: unknown): number | undefined {
  return isApiError(error) && 'status' in error ? error.status : undefined;
}
