import type {FieldPath, FieldValues, UseFormReturn} from 'react-hook-form';

import {getErrorDetails, isApiError} from './apiError';

/** Maps the server's error codes to the user's words. Each feature declares those of its own. */
export type MessagesByCode = Partial<Record<string, string>>;

const FALLBACK_MESSAGE = 'Something went wrong. Please try again.';
const FIELD_FALLBACK_MESSAGE = 'Check this value.';

const MESSAGES_BY_KIND = {
  unreachable: 'Can’t reach Fillrun. Check your connection and try again.',
  timeout: 'Fillrun is taking too long to answer. Please try again.',
  serverError: 'Fillrun has a problem right now. Please try again in a moment.',
};

const COMMON_MESSAGES: MessagesByCode = {
  blank: 'Fill this in.',
  required: 'Fill this in.',
  does_not_exist: 'This is no longer available.',
  max_length: 'This is too long.',
  not_found: 'This is no longer available.',
  permission_denied: 'Your role doesn’t allow this.',
  request_too_large: 'This is too large to send.',
  throttled: 'Too many tries. Wait a few minutes, then try again.',
};

export function getErrorMessage(error: unknown, messages: MessagesByCode = {}): string {
  if (isApiError(error) && error.kind !== 'refused') {
    return MESSAGES_BY_KIND[error.kind];
  }
  const code = getErrorDetails(error)[0]?.code ?? '';
  return messages[code] ?? COMMON_MESSAGES[code] ?? FALLBACK_MESSAGE;
}

/** Shows a failed request's errors at their fields, or else as the form's `root` error. */
export function setFormErrors<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  error: unknown,
  messages: MessagesByCode = {},
): void {
  const fieldErrors = getErrorDetails(error)
    .flatMap(({attr, code}) => (attr ? [{path: attr as FieldPath<Values>, code}] : []))
    .filter(({path}) => form.getValues(path) !== undefined);
  for (const {path, code} of fieldErrors) {
    form.setError(path, {
      message: messages[code] ?? COMMON_MESSAGES[code] ?? FIELD_FALLBACK_MESSAGE,
    });
  }
  if (fieldErrors.length === 0) {
    form.setError('root', {message: getErrorMessage(error, messages)});
  }
}
