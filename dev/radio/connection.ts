// One simulated connection: its MTU, its subscription, the timing of its frames and its end.
import { createSignal } from '@/lib/signal';
import { scheduleFrame } from './airtime';
import type { Medium, Served, Station } from './medium';
import {
  createRadioError,
  getFrameLimit,
  hostile,
  INTERVAL_MS,
  MIN_MTU,
  SERVICE_DISCOVERY_ROUND_TRIPS,
} from './model';

const WRITE_CHARACTERISTIC = { isWritableWithoutResponse: true };

const decodeBase64 = (value: string) => new Uint8Array(Buffer.from(value, 'base64'));

export class Connection {
  readonly centralId: string;
  /** Emitted when the central detects the end. */
  readonly ended = createSignal();
  /** An iPhone negotiates the MTU as it connects. Android keeps the minimum until it is asked. */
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
    this.centralId = central.getAddress();
    this.mtu = central.platform === 'ios' ? this.getMaxMtu() : MIN_MTU;
    medium.connections.add(this);
    if (!medium.isHostile) return;
    const lifeMs = -hostile.meanLinkLifeMs * Math.log(1 - medium.random.fraction());
    this.ended.subscribe(medium.clock.after(lifeMs, () => this.cut()));
  }

  /** Frames stop at once. Both ends detect it after `delayMs`. */
  cut(delayMs = 0): void {
    if (this.isCut) return;
    const served = this.isSubscribed() ? this.discovered : null;
    this.isCut = true;
    this.medium.clock.after(delayMs, () => {
      this.isEnded = true;
      this.medium.connections.delete(this);
      if (served === this.peripheral.served) served?.emit('onUnsubscribe', { centralId: this.centralId });
      this.ended.emit();
    });
  }

  getFrameBytes(): number {
    return getFrameLimit(this.mtu);
  }

  isSubscribed(): boolean {
    return this.subscriber !== null && this.discovered === this.peripheral.served;
  }

  async discover(): Promise<void> {
    await this.runOperation({ roundTripCount: SERVICE_DISCOVERY_ROUND_TRIPS });
    this.discovered = this.peripheral.served;
  }

  async requestMtu(requested: number): Promise<number> {
    if (this.central.platform === 'ios') return this.mtu;
    await this.runOperation({});
    this.mtu = Math.min(requested, this.getMaxMtu());
    this.peripheral.served?.emit('onMtu', { centralId: this.centralId, frameBytes: this.getFrameBytes() });
    return this.mtu;
  }

  async subscribe(service: string, characteristic: string, onValue: (value: string) => void): Promise<void> {
    const served = this.discovered;
    if (served?.uuid !== service || served.notifyUuid !== characteristic)
      throw createRadioError('serviceNotFound');
    await this.sendRequest(served, 0, () => {
      this.subscriber = onValue;
      // The first notification cannot overtake the response to this request.
      this.notificationsEndAt = this.operationsEndAt - INTERVAL_MS;
      served.emit('onSubscribe', { centralId: this.centralId, frameBytes: this.getFrameBytes() });
    });
  }

  async write(service: string, characteristic: string, value: string) {
    const { served, byteCount, deliver } = this.prepareWrite(service, characteristic, value);
    await this.sendRequest(served, byteCount, deliver);
    return WRITE_CHARACTERISTIC;
  }

  /** Takes the airtime of a notification. Nothing reports that the service has gone. */
  async writeWithoutResponse(service: string, characteristic: string, value: string) {
    const { served, byteCount, deliver } = this.prepareWrite(service, characteristic, value);
    await this.runOperation({ byteCount, hasResponse: false }, () => {
      if (served === this.peripheral.served) deliver();
    });
    return WRITE_CHARACTERISTIC;
  }

  /** Resolves when the frame has been sent. Nothing reports whether it arrived, or that an oversize one was truncated. */
  notify(value: string): Promise<void> {
    const { medium, central, peripheral } = this;
    const bytes = decodeBase64(value).subarray(0, this.getFrameBytes());
    const readyAt = Math.max(this.notificationsEndAt, medium.clock.now());
    this.notificationsEndAt = scheduleFrame(medium, peripheral, central, readyAt, bytes.length);
    return new Promise((resolve) =>
      medium.clock.after(this.notificationsEndAt - medium.clock.now(), () => {
        for (const arrived of this.carry(peripheral, bytes)) this.subscriber?.(arrived);
        resolve();
      }),
    );
  }

  private getMaxMtu(): number {
    return this.medium.isHostile ? hostile.mtu : Math.min(this.central.mtu, this.peripheral.mtu);
  }

  private carry(from: Station, bytes: Uint8Array): string[] {
    const arrived = this.isCut ? [] : this.medium.carry({ connection: this, from, bytes });
    return this.isCut ? [] : arrived.map((frame) => Buffer.from(frame).toString('base64'));
  }

  private prepareWrite(service: string, characteristic: string, value: string) {
    const served = this.discovered;
    const bytes = decodeBase64(value);
    if (served?.uuid !== service || served.writeUuid !== characteristic)
      throw createRadioError('serviceNotFound');
    if (bytes.length > this.getFrameBytes()) {
      this.medium.misuses.push('a write larger than a frame');
      throw createRadioError('writeFailed');
    }
    const deliver = () => {
      for (const arrived of this.carry(this.central, bytes))
        served.emit('onWrite', { centralId: this.centralId, value: arrived });
    };
    return { served, byteCount: bytes.length, deliver };
  }

  /** A central learns that a service has gone only when a request to it fails. */
  private async sendRequest(served: Served, byteCount: number, onArrival: () => void): Promise<void> {
    let isAnswered = false;
    await this.runOperation({ byteCount }, () => {
      isAnswered = served === this.peripheral.served;
      if (isAnswered) onArrival();
    });
    if (!isAnswered) throw createRadioError('writeFailed');
  }

  /** iOS queues operations, and Android rejects a concurrent one. `onArrival` runs when the last request arrives. */
  private async runOperation(
    { byteCount = 0, roundTripCount = 1, hasResponse = true },
    onArrival?: () => void,
  ): Promise<void> {
    const { medium, central, peripheral } = this;
    const now = medium.clock.now();
    if (this.operationsEndAt > now && central.platform === 'android') {
      medium.misuses.push('two operations at once on an Android link');
      throw createRadioError('busy');
    }
    let arrivalAt = now;
    let endAt = Math.max(now, this.operationsEndAt);
    for (let index = 0; index < roundTripCount; index++) {
      arrivalAt = scheduleFrame(medium, central, peripheral, endAt, byteCount);
      endAt = hasResponse ? scheduleFrame(medium, peripheral, central, arrivalAt, 0) : arrivalAt;
    }
    this.operationsEndAt = endAt;
    if (onArrival) medium.clock.after(arrivalAt - now, () => this.isCut || onArrival());
    await new Promise<void>((resolve) => medium.clock.after(endAt - now, resolve));
    if (this.operationsEndAt === endAt) this.operationsEndAt = 0;
    if (!this.isCut) return;
    if (!this.isEnded) await new Promise((resolve) => this.ended.subscribe(resolve));
    throw createRadioError('disconnected');
  }
}
