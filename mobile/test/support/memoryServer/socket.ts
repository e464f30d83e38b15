import { EventEmitter } from 'node:events';
import type { MemoryServer } from '.';

/** Stands in for a socket.io client, and emits the in-memory server's events for one session. */
export class MemorySocket extends EventEmitter {
  /** As in socket.io: true while it is connected or will reconnect by itself. */
  active = false;
  private connectedUserId: string | undefined;

  constructor(
    private readonly server: MemoryServer,
    private readonly token: string,
    private isReachable: boolean,
  ) {
    super();
  }

  connect() {
    this.active = true;
    void Promise.resolve().then(() => this.openConnection());
    return this;
  }

  disconnect() {
    this.active = false;
    this.closeConnection('io client disconnect');
    return this;
  }

  setReachable(isReachable: boolean) {
    this.isReachable = isReachable;
    if (isReachable) {
      this.openConnection();
    } else {
      this.closeConnection('transport close');
    }
  }

  private readonly forwardEvent = (name: string, json: string) =>
    this.emit(name, JSON.parse(json));

  private openConnection() {
    if (!this.active || !this.isReachable || this.connectedUserId) {
      return;
    }
    this.connectedUserId = this.server.findCaller(this.token)?.user.id;
    if (this.connectedUserId) {
      this.server.records.events.on(this.connectedUserId, this.forwardEvent);
      this.emit('connect');
    } else {
      this.active = false;
      this.emit('connect_error', new Error('unauthenticated'));
    }
  }

  private closeConnection(reason: string) {
    if (this.connectedUserId) {
      this.server.records.events.off(this.connectedUserId, this.forwardEvent);
      this.connectedUserId = undefined;
      this.emit('disconnect', reason);
    }
  }
}
