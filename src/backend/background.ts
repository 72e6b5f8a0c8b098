/** Work that goes on after its request has been answered. */
export interface Background {
  /** `work` must handle its own failure. */
  add(work: Promise<void>): void;
  /** Waits for the work that is under way now. */
  finished(): Promise<void>;
}

export function trackBackground(): Background {
  const underWay = new Set<Promise<void>>();
  return {
    add(work) {
      underWay.add(work);
      void work.finally(() => underWay.delete(work));
    },
    finished: async () => void (await Promise.all(underWay)),
  };
}
