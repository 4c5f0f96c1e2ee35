/** Every development server binds to this address. */
export const LOOPBACK_HOST = '127.0.0.1';

const BASE_PORTS = {
  preview: 5173,
  metro: 8081,
  devApi: 9400,
  auth: 9401,
  firestore: 9402,
  functions: 9403,
  smtp: 9404,
  firestoreWebsocket: 9405,
  hub: 9406,
  logging: 9407,
  eventarc: 9408,
  tasks: 9409,
};

export type Ports = typeof BASE_PORTS;

/** `offset` is the value of the environment variable `TIDEOVER_PORT_OFFSET`. */
export function getPorts(offset: string | number = 0): Ports {
  if (!/^\d{0,4}$/.test(String(offset))) {
    throw new Error(`TIDEOVER_PORT_OFFSET must be an integer from 0 to 9999, not "${offset}".`);
  }
  const entries = Object.entries(BASE_PORTS).map(([name, port]) => [name, port + Number(offset)]);
  return Object.fromEntries(entries) as Ports;
}
