/** A browser's Web Locks: granted in order, and released when their tab closes. */
export class SharedLocks {
  private requests: { tab: object; name: string; grant?: () => void }[] = [];

  of(tab: object) {
    return {
      withLock: async (name, work) => {
        const request = { tab, name, grant: undefined };
        await new Promise<void>((grant) => {
          this.requests.push(Object.assign(request, { grant }));
          this.release(() => false);
        });
        return work().finally(() => this.release((other) => other === request));
      },
      claim: (name) => {
        const claim = { tab, name };
        this.requests.push(claim);
        return async () => this.release((other) => other === claim);
      },
      claimedNames: () => this.requests.map(({ name }) => name),
    };
  }

  releaseAllOf(tab: object) {
    this.release((request) => request.tab === tab);
  }

  private release(isOver) {
    this.requests = this.requests.filter((request) => !isOver(request));
    for (const { name } of this.requests)
      this.requests.find((first) => first.name === name).grant?.();
  }
}
