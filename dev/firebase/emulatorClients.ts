import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import { createFirebaseClients, type FirebaseClients } from '../../src/api/firebaseServices';
import { LOOPBACK_HOST, type Ports } from '../ports';
import { DEMO_PROJECT_ID } from './project';

interface EmulatorOptions {
  ports: Ports;
  persistence: Persistence;
  /** The development machine's address as the client sees it. */
  host?: string;
  appName?: string;
}

/** The app's real Firebase clients, connected to the emulators. */
export function createEmulatorClients({
  ports,
  persistence,
  host = LOOPBACK_HOST,
  appName,
}: EmulatorOptions): FirebaseClients {
  const config = { apiKey: 'demo-api-key', projectId: DEMO_PROJECT_ID };
  const clients = createFirebaseClients(config, persistence, appName);
  connectAuthEmulator(clients.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, ports.firestore);
  connectFunctionsEmulator(clients.functions, host, ports.functions);
  return clients;
}
