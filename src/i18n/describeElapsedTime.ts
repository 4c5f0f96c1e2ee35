import type { TFunction } from 'i18next';

const UNITS = [
  { key: 'days', durationMs: 24 * 60 * 60_000 },
  { key: 'hours', durationMs: 60 * 60_000 },
  { key: 'minutes', durationMs: 60_000 },
] as const;

/** "just now" or "3 hours ago". A negative `elapsedMs`, from a corrected clock, reads "just now". */
export function describeElapsedTime(elapsedMs: number, t: TFunction): string {
  const unit = UNITS.find(({ durationMs }) => elapsedMs >= durationMs);
  return unit
    ? t(`sync.elapsed.${unit.key}`, { count: Math.floor(elapsedMs / unit.durationMs) })
    : t('sync.elapsed.justNow');
}
