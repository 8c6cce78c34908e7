import {z} from 'zod';

const LINK_CODE_LENGTH = 12;
const INVITE_CODE_LENGTH = 6;

function createCodeSchema(length: number, message: string): z.ZodType<string, string> {
  return z
    .string()
    .transform(code => code.replace(/[\s-]/g, '').toUpperCase())
    .pipe(z.string().length(length, message));
}

export const emailSchema = z
  .string()
  .trim()
  .pipe(z.email({pattern: /^[^\s@]+@[^\s@]+\.[^\s@]+$/, error: 'Enter your e-mail address.'}));
export const linkCodeSchema = createCodeSchema(
  LINK_CODE_LENGTH,
  `The code in the e-mail has ${LINK_CODE_LENGTH} letters and digits. An invite code comes after signing in.`,
);
export const inviteCodeSchema = createCodeSchema(
  INVITE_CODE_LENGTH,
  `The code has ${INVITE_CODE_LENGTH} letters and digits.`,
);
