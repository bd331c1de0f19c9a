/** partysocket clones every message with the global `MessageEvent`, which React Native lacks. */
export function installMessageEventPolyfill(): void {
  if (typeof MessageEvent !== 'undefined') return;

  class MessageEventPolyfill extends Event {
    readonly data: unknown;

    constructor(type: string, init?: { data?: unknown }) {
      super(type);
      this.data = init?.data;
    }
  }
  Object.assign(globalThis, { MessageEvent: MessageEventPolyfill });
}
