import type {NetworkMonitor} from '../../src/device/system';

export class FakeNetworkMonitor implements NetworkMonitor {
  private readonly handlers = new Set<() => void>();

  onChange(handler: () => void): () => void {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }

  emitChange(): void {
    this.handlers.forEach(handler => handler());
  }
}
