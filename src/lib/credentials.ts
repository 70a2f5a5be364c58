import Joi from 'joi';

import type { Instant } from '@/src/types/time';

import { MAX_SIGN_IN_AGE_FOR_DELETION_MS, MIN_PASSWORD_LENGTH } from './limits';

export interface Credentials {
  email: string;
  password: string;
}

export interface PasswordChange {
  password: string;
  newPassword: string;
}

export interface DeletionFormValues {
  confirmation: string;
  password: string;
}

const emailSchema = Joi.string().trim().lowercase().email({ tlds: false }).messages({
  'string.empty': 'Enter your e-mail',
  'string.email': 'Enter an e-mail like name@example.com',
});
const passwordSchema = Joi.string().messages({ 'string.empty': 'Enter your password' });

const newPasswordSchema = Joi.string().min(MIN_PASSWORD_LENGTH).messages({
  'string.empty': 'Choose a password',
  'string.min': 'Use at least {#limit} characters',
});

export const signInSchema = Joi.object<Credentials>({
  email: emailSchema,
  password: passwordSchema,
});

export const signUpSchema = Joi.object<Credentials>({
  email: emailSchema,
  password: newPasswordSchema,
});

export const passwordChangeSchema = Joi.object<PasswordChange>({
  password: passwordSchema,
  newPassword: newPasswordSchema,
});

export function createEmailChangeSchema(currentEmail: string): Joi.ObjectSchema<Credentials> {
  return Joi.object({
    email: emailSchema
      .invalid(currentEmail)
      .messages({ 'any.invalid': 'This is already your e-mail' }),
    password: passwordSchema,
  });
}

export const passwordResetSchema = Joi.object<Pick<Credentials, 'email'>>({ email: emailSchema });

export function createDeletionSchema(
  isPasswordRequired: boolean,
): Joi.ObjectSchema<DeletionFormValues> {
  return Joi.object({
    confirmation: Joi.string()
      .trim()
      .valid('DELETE')
      .messages({ 'any.only': 'Type DELETE to continue' }),
    password: isPasswordRequired ? passwordSchema : Joi.any(),
  });
}

export function isSignInRecent(signedInAt: Instant, now: Date): boolean {
  return now.getTime() - signedInAt <= MAX_SIGN_IN_AGE_FOR_DELETION_MS;
}
