export const PROJECT_ID = 'demo-kerbkey';
export const HOST = '127.0.0.1';
export const DEV_PORT = 4700;

/** A stack takes ten ports in a row, so that several can run side by side. */
export const portsFrom = (first: number) => ({
  page: first,
  auth: first + 1,
  firestore: first + 2,
  functions: first + 3,
  smtp: first + 4,
  hub: first + 5,
  logging: first + 6,
  firestoreSocket: first + 7,
  eventarc: first + 8,
  tasks: first + 9,
});

export type Ports = ReturnType<typeof portsFrom>;

export const pageUrl = (ports: Ports) => `http://${HOST}:${ports.page}`;

export const functionsUrl = (ports: Ports) =>
  `http://${HOST}:${ports.functions}/${PROJECT_ID}/us-central1`;
