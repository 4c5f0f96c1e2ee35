// Removes the Intl APIs that Hermes lacks and src/polyfills.ts does not add, so that code
// depending on them fails in Jest as it would on a phone.
delete Intl.DisplayNames;
delete Intl.RelativeTimeFormat;
delete Intl.ListFormat;
delete Intl.Segmenter;
delete Intl.supportedValuesOf;
delete Intl.NumberFormat.prototype.formatToParts;
