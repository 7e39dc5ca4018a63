type ErrorTexts = Record<string, string>;

/** Collects the `errors` of every area under one key, because an error has only its code. */
export function mergeErrors<Areas extends Record<string, object>>(
  areas: Areas,
): Areas & {errors: ErrorTexts & {unknown: string}} {
  const errorsByArea = Object.values(areas).map(
    area => (area as {errors?: ErrorTexts}).errors,
  );
  return {...areas, errors: Object.assign({}, ...errorsByArea)};
}
