import {HttpStatusCode} from 'axios';

import {type ApiError, getErrorStatus, isConnectionError} from '../services/apiError';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 120_000;

const GATEWAY_STATUSES = [
  HttpStatusCode.BadGateway,
  HttpStatusCode.ServiceUnavailable,
  HttpStatusCode.GatewayTimeout,
];
const TEMPORARY_CLIENT_STATUSES = [
  HttpStatusCode.Unauthorized,
  HttpStatusCode.RequestTimeout,
  HttpStatusCode.TooManyRequests,
];

/** Doubles with each failure. Jitter keeps a fleet of phones from retrying at the same moment. */
export function getRetryDelayMs(failureCount: number, jitter = Math.random()): number {
  const maxDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return (maxDelayMs * (1 + jitter)) / 2;
}

export function isServerUnreachable(error: unknown): boolean {
  return (
    isConnectionError(error) || GATEWAY_STATUSES.some(status => status === getErrorStatus(error))
  );
}

/** Whether sending the same request again would get the same refusal. */
export function isPermanentRefusal(error: ApiError): boolean {
  return error.kind === 'refused' && !TEMPORARY_CLIENT_STATUSES.includes(error.status);
}
