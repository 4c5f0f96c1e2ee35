const numberFormats = new Map<string, Intl.NumberFormat>();

/** Constructing an `Intl.NumberFormat` is a slow native call on Hermes, so instances are cached. */
export function getNumberFormat(
  localeTag: string,
  options: Intl.NumberFormatOptions,
): Intl.NumberFormat {
  const cacheKey = localeTag + JSON.stringify(options);
  const numberFormat = numberFormats.get(cacheKey) ?? new Intl.NumberFormat(localeTag, options);
  numberFormats.set(cacheKey, numberFormat);
  return numberFormat;
}
