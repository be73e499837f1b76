interface Emitter<Arguments extends unknown[]> {
  emit(...eventArguments: Arguments): void;
  /** Returns the function that unsubscribes. */
  subscribe(listener: (...eventArguments: Arguments) => void): () => void;
}

export function createEmitter<Arguments extends unknown[] = []>(): Emitter<Arguments> {
  const listeners = new Set<(...eventArguments: Arguments) => void>();
  return {
    emit(...eventArguments) {
      for (const listener of listeners) listener(...eventArguments);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
