import Joi from 'joi';

import { normalizeDigits } from './text';

/**
 * Adapts a function that returns a message for an invalid value to a joi rule.
 * `parent` is the object that holds the value, and `root` holds all values of the form.
 */
export function createRule<TValue, TParent = unknown, TRoot = unknown>(
  validateValue: (value: TValue, parent: TParent, root: TRoot) => string | undefined,
): Joi.CustomValidator<TValue> {
  return (value, helpers) => {
    const { ancestors } = helpers.state;
    const errorMessage = validateValue(value, ancestors[0], ancestors.at(-1));
    // `errorMessage` is a template variable, because joi would evaluate braces in the owner's text.
    return errorMessage ? helpers.message({ custom: '{#errorMessage}' }, { errorMessage }) : value;
  };
}

/** Text is optional unless `requiredMessage` is given. */
export function createTextSchema(maxLength: number, requiredMessage?: string): Joi.StringSchema {
  const schema = Joi.string()
    .trim()
    .max(maxLength)
    .messages({ 'string.max': 'Use {#limit} characters or fewer' });
  return requiredMessage ? schema.messages({ 'string.empty': requiredMessage }) : schema.allow('');
}

/** Reads "20", "20 %" and "1,000". Returns NaN for anything else. */
export function parseInteger(text: string): number {
  const match = /^(\d+|[1-9]\d{0,2}(?:[., ]\d{3})+) ?%?$/.exec(normalizeDigits(text));
  return Number(match?.[1]?.replace(/\D/g, ''));
}

export function validateInteger(text: string, max: number): string | undefined {
  const value = parseInteger(text);
  if (value >= 1 && value <= max) return undefined;
  return `Enter a whole number from 1 to ${max.toLocaleString('en')}`;
}
