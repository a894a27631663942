// Runs while the page waits for the app's scripts. The build bundles it and defines the address.
declare const SQLITE_WORKER: string;

// This message makes expo-sqlite's worker load its WebAssembly. It opens no file.
const started = new Worker(SQLITE_WORKER);
started.postMessage({ type: 'init' });

// expo-sqlite cannot be given a worker, so it gets this one when it asks for its own.
const Original = Worker;
window.Worker = new Proxy(Original, {
  construct(_, [address, options]: ConstructorParameters<typeof Worker>) {
    if (!String(address).endsWith(SQLITE_WORKER)) return new Original(address, options);
    window.Worker = Original;
    return started;
  },
});

export {};
