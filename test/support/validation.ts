/** Returns the message of each validation error by the path of its field. */
export function getValidationErrors(schema, values) {
  const details = schema.validate(values, { abortEarly: false }).error?.details ?? [];
  return Object.fromEntries(details.map(({ path, message }) => [path.join('.'), message]));
}
