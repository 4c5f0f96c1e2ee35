interface BufferedEmitter<Event> {
  emit(event: Event): void;
  subscribe(listener: (event: Event) => void): () => void;
}

/** An emitter that holds its latest event while nobody listens, such as during sign-in. */
export function createBufferedEmitter<Event extends string>(): BufferedEmitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  let bufferedEvent: Event | undefined;

  function emitEvent(event: Event): void {
    bufferedEvent = listeners.size === 0 ? event : undefined;
    listeners.forEach(listener => listener(event));
  }

  return {
    emit: emitEvent,
    subscribe(listener) {
      listeners.add(listener);
      if (bufferedEvent !== undefined) emitEvent(bufferedEvent);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
