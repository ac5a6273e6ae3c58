export interface Observable<T> {
  get(): T;
  set(next: (now: T) => T): void;
  subscribe(listener: () => void): () => void;
}

/** A value that tells of its changes, in the shape that `useSyncExternalStore` takes. */
export function observable<T>(value: T): Observable<T> {
  const listeners = new Set<() => void>();
  return {
    get: () => value,
    set(next) {
      value = next(value);
      listeners.forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
