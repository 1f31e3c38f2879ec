// One simulated connection: its MTU, its subscription, the pace of its frames and its end.
import { base64 } from '@scure/base';
import { createSignal } from '@/lib/signal';
import { frameLimit, hostile, INTERVAL_MS, LEAST_MTU, radioError, SERVICE_DISCOVERY_MS } from './facts';
import type { Medium, Served, Station } from './medium';

export class Connection {
  readonly centralId: string;
  /** Tells the central, once it has noticed. */
  readonly ended = createSignal();
  /** An iPhone settles the MTU as it connects. Android stays at the least until it is asked. */
  private mtu: number;
  private discovered: Served | null = null;
  private subscriber: ((value: string) => void) | null = null;
  private operationsEndAt = 0;
  private notificationsEndAt = 0;
  private isCut = false;
  private isEnded = false;

  constructor(
    private readonly medium: Medium,
    readonly central: Station,
    readonly peripheral: Station,
  ) {
    this.centralId = central.address();
    this.mtu = central.platform === 'ios' ? this.bestMtu() : LEAST_MTU;
    medium.connections.add(this);
    if (!medium.isHostile) return;
    const lifeMs = -hostile.meanLinkLifeMs * Math.log(1 - medium.random.fraction());
    this.ended.subscribe(medium.clock.after(lifeMs, () => this.cut()));
  }

  /** Frames stop at once. Both ends learn of it after `noticeMs`. */
  cut(noticeMs = 0): void {
    if (this.isCut) return;
    const served = this.isSubscribed() ? this.discovered : null;
    this.isCut = true;
    this.medium.clock.after(noticeMs, () => {
      this.isEnded = true;
      this.medium.connections.delete(this);
      if (served === this.peripheral.served) served?.emit('onUnsubscribe', { centralId: this.centralId });
      this.ended.emit();
    });
  }

  frameBytes(): number {
    return frameLimit(this.mtu);
  }

  isSubscribed(): boolean {
    return this.subscriber !== null && this.discovered === this.peripheral.served;
  }

  async discover(): Promise<void> {
    await this.operate(SERVICE_DISCOVERY_MS);
    this.discovered = this.peripheral.served;
  }

  async requestMtu(wanted: number): Promise<number> {
    if (this.central.platform === 'ios') return this.mtu;
    await this.operate(2 * INTERVAL_MS);
    this.mtu = Math.min(wanted, this.bestMtu());
    this.peripheral.served?.emit('onMtu', { centralId: this.centralId, frameBytes: this.frameBytes() });
    return this.mtu;
  }

  async subscribe(service: string, characteristic: string, onValue: (value: string) => void): Promise<void> {
    const served = this.discovered;
    if (served?.uuid !== service || served.notifyUuid !== characteristic) throw radioError('serviceNotFound');
    await this.request(served, () => {
      this.subscriber = onValue;
      served.emit('onSubscribe', { centralId: this.centralId, frameBytes: this.frameBytes() });
    });
  }

  async write(service: string, characteristic: string, value: string): Promise<void> {
    const served = this.discovered;
    const bytes = base64.decode(value);
    if (served?.uuid !== service || served.writeUuid !== characteristic) throw radioError('serviceNotFound');
    if (bytes.length > this.frameBytes()) {
      this.medium.misuses.push('a write larger than a frame');
      throw radioError('writeFailed');
    }
    await this.request(served, () => {
      for (const arrived of this.carry(this.central, bytes))
        served.emit('onWrite', { centralId: this.centralId, value: arrived });
    });
  }

  /** Resolves when the frame has left. Nothing says whether it arrived, or that an oversize one was cut short. */
  notify(value: string): Promise<void> {
    const { clock } = this.medium;
    const bytes = base64.decode(value).subarray(0, this.frameBytes());
    this.notificationsEndAt = Math.max(this.notificationsEndAt, clock.now()) + INTERVAL_MS;
    return new Promise((resolve) =>
      clock.after(this.notificationsEndAt - clock.now(), () => {
        for (const arrived of this.carry(this.peripheral, bytes)) this.subscriber?.(arrived);
        resolve();
      }),
    );
  }

  private bestMtu(): number {
    return this.medium.isHostile ? hostile.mtu : Math.min(this.central.mtu, this.peripheral.mtu);
  }

  private carry(from: Station, bytes: Uint8Array): string[] {
    const arrived = this.isCut ? [] : this.medium.carry({ connection: this, from, bytes });
    return this.isCut ? [] : arrived.map((frame) => base64.encode(frame));
  }

  /** One interval there and one back. A central is not told that a service has gone until it asks something of it. */
  private async request(served: Served, onArrival: () => void): Promise<void> {
    let wasAnswered = false;
    await this.operate(2 * INTERVAL_MS, () => {
      wasAnswered = served === this.peripheral.served;
      if (wasAnswered) onArrival();
    });
    if (!wasAnswered) throw radioError('writeFailed');
  }

  /** iOS queues operations, and Android refuses a second. */
  private async operate(ms: number, halfWay?: () => void): Promise<void> {
    const { clock, misuses } = this.medium;
    const waitMs = Math.max(0, this.operationsEndAt - clock.now());
    if (waitMs > 0 && this.central.platform === 'android') {
      misuses.push('two operations at once on an Android link');
      throw radioError('busy');
    }
    const endAt = (this.operationsEndAt = clock.now() + waitMs + ms);
    if (halfWay) clock.after(waitMs + ms / 2, () => this.isCut || halfWay());
    await new Promise<void>((resolve) => clock.after(waitMs + ms, resolve));
    if (this.operationsEndAt === endAt) this.operationsEndAt = 0;
    if (!this.isCut) return;
    if (!this.isEnded) await new Promise((resolve) => this.ended.subscribe(resolve));
    throw radioError('disconnected');
  }
}
