import { EventEmitter } from 'node:events';

/** Stands in for socket.io-client: the same events, with the test playing the server. */
class MemorySocket extends EventEmitter {
  connected = false;
  active = false;
  /** What the app sent in each handshake. */
  handshakes = [];
  /** Returns a code to refuse a handshake with. */
  refuse = () => null;
  /** Called with each event that the app sends; what it returns is the ack. */
  answer = () => ({});

  connect() {
    this.active = true;
    this.options.auth(async (auth) => {
      this.handshakes.push(auth);
      const code = await this.refuse(auth);
      if (!this.active) return;
      this.active = this.connected = !code;
      if (code) this.emit('connect_error', Object.assign(new Error(code), { data: { code } }));
      else this.emit('connect');
    });
    return this;
  }

  disconnect(reason = 'io client disconnect') {
    const wasConnected = this.connected;
    this.active = this.connected = false;
    if (wasConnected) this.emit('disconnect', reason);
    return this;
  }

  timeout() {
    return this;
  }

  async emitWithAck(event, payload) {
    return this.answer(event, payload);
  }
}

/** `memorySocket.emit(event, payload)` delivers a server event to the app. */
export const memorySocket = new MemorySocket();

export const io = (url, options) => Object.assign(memorySocket, { options });
