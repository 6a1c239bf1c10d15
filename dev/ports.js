export const DEFAULT_BASE_PORT = 8400;

/** Derives every port from `basePort`, so several emulator sets can run on one machine. */
export function getPorts(basePort) {
  return {
    app: basePort,
    auth: basePort + 1,
    firestore: basePort + 2,
    functions: basePort + 3,
    hub: basePort + 4,
    logging: basePort + 5,
    inspector: basePort + 6,
    firestoreWebsocket: basePort + 7,
    eventarc: basePort + 8,
    tasks: basePort + 9,
  };
}
