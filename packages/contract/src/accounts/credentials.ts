import { z } from 'zod';
import { emailedCodeField } from '../fields';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;

/** A password that is being checked. It is never trimmed. */
export const currentPasswordField = z.string().min(1).max(MAX_PASSWORD_LENGTH);

export const newPasswordField = z
  .string()
  .min(1, { abort: true })
  .min(MIN_PASSWORD_LENGTH, 'password_too_short')
  .max(MAX_PASSWORD_LENGTH);

const proofShape = {
  password: currentPasswordField.optional(),
  code: emailedCodeField.optional(),
};

/** The account's password, or a code that was mailed to its address. */
export interface IdentityProof {
  password?: string;
  code?: string;
}

/** A body that also carries `password` or `code`. */
export function withProof<Shape extends z.ZodRawShape>(
  shape: Shape,
): z.ZodObject<Shape & typeof proofShape> {
  return z.object({ ...shape, ...proofShape }).refine(
    (body) => {
      const { password, code } = body as IdentityProof;
      return password !== undefined || code !== undefined;
    },
    { path: ['password'], error: 'required' },
  );
}

export const codeSentReply = z.object({
  resendInSeconds: z.number().meta({ description: 'Asking sooner than this sends nothing' }),
});
