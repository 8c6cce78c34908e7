import type {MessagesByCode} from '../../../services/errorMessages';

export const CORRECTION_ERROR_MESSAGES: MessagesByCode = {
  visit_voided: 'This visit has been voided, so it can’t be corrected.',
};
