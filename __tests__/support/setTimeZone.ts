import { runInThisContext } from 'node:vm';

// Jest's `process.env` is a copy. Only an assignment to the real one changes the time zone.
const hostEnvironment = runInThisContext('process.env');
const originalTimeZone = hostEnvironment.TZ;

export function setTimeZone(timeZone) {
  hostEnvironment.TZ = timeZone;
}

export function restoreTimeZone() {
  if (originalTimeZone === undefined) delete hostEnvironment.TZ;
  else hostEnvironment.TZ = originalTimeZone;
}
