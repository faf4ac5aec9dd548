// errors is react-hook-form's nested error object. Returns the first message, which is a translation key.
export function findFirstErrorKey(errors) {
  return errors.message ?? findFirstErrorKey(Object.values(errors).find(Boolean));
}
