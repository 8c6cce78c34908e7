import type {MessagesByCode} from '../../services/errorMessages';

export const ACCOUNT_ERROR_MESSAGES: MessagesByCode = {
  already_a_member: 'You already belong to an organization.',
  invite_expired: 'This code has expired. Ask your manager for a new one.',
  invite_unknown: 'We don’t know this code. Check it with your manager.',
  invite_used: 'This code has already been used. Ask your manager for a new one.',
  last_manager:
    'An organization needs a manager. First make someone else a manager in Setup, or delete the organization.',
  name_mismatch: 'This isn’t the organization’s name.',
  other_members: 'Other people still work here. First deactivate them in Setup, under Drivers.',
  unknown_time_zone: 'Choose a time zone from the list.',
};

export const EMAIL_ERROR_MESSAGES: MessagesByCode = {
  invalid: 'This doesn’t look like an e-mail address.',
  throttled: 'Too many links were asked for. Use the latest one, or try again later.',
  undeliverable: 'We can’t send mail to this address. Check it for typos.',
};

export function getVerifyErrorMessages(noun: 'link' | 'code'): MessagesByCode {
  return {
    link_expired: `This ${noun} has expired. Ask for a new one.`,
    link_unknown: `This ${noun} isn’t valid. Use the one in the latest e-mail, or ask for a new one.`,
    link_used: `This ${noun} has already been used. Ask for a new one.`,
  };
}
