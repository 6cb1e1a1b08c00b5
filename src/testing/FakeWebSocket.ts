/** Replaces the global WebSocket. It stays connecting until a test plays the server's part. */
export class FakeWebSocket {
  static instances = [];

  readyState = 0;

  constructor(readonly url) {
    FakeWebSocket.instances.push(this);
  }

  static getLatest() {
    return FakeWebSocket.instances.at(-1);
  }

  get isClosed() {
    return this.readyState === 3;
  }

  close() {
    this.readyState = 3;
  }

  emitOpen() {
    this.readyState = 1;
    this.onopen?.({});
  }

  emitMessage(event) {
    this.onmessage?.({ data: JSON.stringify(event) });
  }

  emitClose() {
    this.close();
    this.onclose?.({ code: 1013 });
  }
}

globalThis.WebSocket = FakeWebSocket;

beforeEach(() => {
  FakeWebSocket.instances = [];
});
