import type {KeyValueStorage} from '../../device/storage';
import {ReplicaSlot} from './ReplicaSlot';

const ACTIVE_SLOT_KEY = 'activeReplicaSlot';

export interface ReplicaStorages {
  /** Records which of `slots` is active. */
  state: KeyValueStorage;
  slots: [KeyValueStorage, KeyValueStorage];
}

/** The replica in use, and a second one that a full pull fills before they are swapped. */
export class ReplicaStore {
  active: ReplicaSlot;
  staging: ReplicaSlot;
  private activeIndex: 0 | 1;

  constructor(private readonly storages: ReplicaStorages) {
    this.activeIndex =
      storages.state.getString(ACTIVE_SLOT_KEY) === '1' ? 1 : 0;
    this.active = new ReplicaSlot(storages.slots[this.activeIndex]);
    this.staging = new ReplicaSlot(storages.slots[this.getStagingIndex()]);
  }

  /** Loads both slots. An unreadable one is reported and emptied: the server has its records. */
  load(reportError: (error: unknown) => void): void {
    for (const slot of [this.active, this.staging]) {
      try {
        slot.load();
      } catch (error) {
        reportError(error);
        slot.clear();
      }
    }
  }

  swapSlots(): void {
    const previous = this.active;
    this.active = this.staging;
    this.staging = previous;
    this.activeIndex = this.getStagingIndex();
    // Clearing first frees the space that the next write may need.
    previous.clear();
  }

  /** Throws if the storage is full. */
  save(): void {
    const index = String(this.activeIndex);
    if (this.storages.state.getString(ACTIVE_SLOT_KEY) !== index) {
      this.storages.state.setString(ACTIVE_SLOT_KEY, index);
    }
    this.active.save();
    this.staging.save();
  }

  clear(): void {
    this.active.clear();
    this.staging.clear();
  }

  private getStagingIndex(): 0 | 1 {
    return this.activeIndex === 0 ? 1 : 0;
  }
}
