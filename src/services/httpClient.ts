import axios, {
  type AxiosAdapter,
  AxiosError,
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
  HttpStatusCode,
  isAxiosError,
} from 'axios';

import type {ApiError} from './apiError';

const REQUEST_TIMEOUT_MS = 20_000;
const FILE_UPLOAD_TIMEOUT_MS = 120_000;

export type ApiResult = {data: unknown; error?: undefined} | {error: ApiError};

export function createHttpClient(baseURL: string, adapter: AxiosAdapter): AxiosInstance {
  return axios.create({
    baseURL,
    adapter,
    headers: {Accept: 'application/json'},
    transitional: {clarifyTimeoutError: true},
    validateStatus: null,
  });
}

/** Trusts a response only if it has the API's form, because a Wi-Fi portal can send any status. */
function parseResponse({status, data}: AxiosResponse): ApiResult {
  const isJson = typeof data === 'object' && data !== null;
  if (status === HttpStatusCode.NoContent) {
    return {data: null};
  }
  if (status >= HttpStatusCode.InternalServerError) {
    return {error: {kind: 'serverError', status}};
  }
  if (isJson && status < HttpStatusCode.MultipleChoices) {
    return {data};
  }
  if (isJson && Array.isArray(data.errors)) {
    return {error: {kind: 'refused', status, errors: data.errors}};
  }
  return {error: {kind: 'unreachable'}};
}

export async function sendRequest(
  httpClient: AxiosInstance,
  config: AxiosRequestConfig,
): Promise<ApiResult> {
  const timeout = config.data instanceof FormData ? FILE_UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
  try {
    return parseResponse(await httpClient.request({timeout, ...config}));
  } catch (error) {
    const isTimeout = isAxiosError(error) && error.code === AxiosError.ETIMEDOUT;
    return {error: {kind: isTimeout ? 'timeout' : 'unreachable'}};
  }
}
