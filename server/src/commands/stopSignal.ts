/** Aborts when the process is asked to end, which is then the caller's to see to. */
export function stopSignal(): AbortSignal {
  const stopper = new AbortController();
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.once(signal, () => stopper.abort());
  return stopper.signal;
}
