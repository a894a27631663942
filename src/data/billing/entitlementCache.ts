import { ended, holdsAt, type Entitlement } from '@/domain/billing/entitlement';
import {
  NO_RECORD,
  parseRecord,
  withAnswer,
  withClockAt,
} from '@/domain/billing/entitlementRecord';

import { createListeners } from '../listeners';
import type { Clock } from '../ports/clock';
import type { EntitlementContext, EntitlementService } from '../ports/entitlementService';
import type { KeyValueStore } from '../ports/keyValueStore';

export const ENTITLEMENT_KEY = 'entitlement';

export interface EntitlementCachePorts {
  storage: KeyValueStore;
  clock: Pick<Clock, 'now'>;
  openService: (context: EntitlementContext) => Promise<EntitlementService>;
}

export interface EntitlementCache {
  /** Reads the stored record, without asking the store. */
  load: () => Promise<void>;
  /** The entitlement in force now. It is the same object until it changes. */
  current: () => Entitlement;
  /** The service, whose events are written to the cache. */
  service: () => Promise<EntitlementService>;
  /** Asks the store. When it cannot be reached, nothing changes. */
  recheck: () => Promise<void>;
  /** Notes the time, and asks the store while a paid period is over and its sequel unknown. */
  tick: () => Promise<void>;
  onChange: (listener: () => void) => () => void;
}

export function createEntitlementCache(ports: EntitlementCachePorts): EntitlementCache {
  const changes = createListeners();
  let record = NO_RECORD;
  let loading: Promise<void> | undefined;
  let opening: Promise<EntitlementService> | undefined;

  function lastAnswer(): Entitlement {
    const { isPremium, plan, trialActive, expiresAt } = record;
    return { isPremium, plan, trialActive, expiresAt };
  }

  function trustedTime(): number {
    record = withClockAt(record, ports.clock.now());
    return record.trustedTime;
  }

  let inForce = lastAnswer();
  function current(): Entitlement {
    const now = trustedTime();
    const next = holdsAt(record, now) ? lastAnswer() : ended(record, Infinity);
    if (JSON.stringify(next) !== JSON.stringify(inForce)) inForce = next;
    return inForce;
  }

  async function publish(): Promise<void> {
    changes.emit();
    // A full disk must not fail a purchase: the store answers again at the next launch.
    await ports.storage.setItem(ENTITLEMENT_KEY, JSON.stringify(record)).catch(() => undefined);
  }

  function accept(answer: Entitlement): Promise<void> {
    record = withAnswer(withClockAt(record, ports.clock.now()), answer);
    return publish();
  }

  async function read(): Promise<void> {
    record = parseRecord(await ports.storage.getItem(ENTITLEMENT_KEY).catch(() => null));
    changes.emit();
  }
  const load = (): Promise<void> => (loading ??= read());

  async function open(): Promise<EntitlementService> {
    await load();
    const opened = await ports.openService({ lastAnswer, trustedTime });
    opened.onEvent((event) => {
      if ('entitlement' in event) void accept(event.entitlement);
    });
    return opened;
  }
  const service = (): Promise<EntitlementService> => (opening ??= open());

  async function noteTime(): Promise<void> {
    await load();
    trustedTime();
    if (record.isPremium) await publish();
  }

  async function askStore(): Promise<void> {
    try {
      await accept(await (await service()).getEntitlement());
    } catch {
      // The last answer stands.
    }
  }

  return {
    load,
    current,
    service,
    async recheck() {
      await noteTime();
      await askStore();
    },
    async tick() {
      await noteTime();
      if (record.isPremium && record.trustedTime >= (record.expiresAt ?? 0)) await askStore();
    },
    onChange: changes.add,
  };
}
