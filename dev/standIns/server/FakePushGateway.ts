import type { PushPayload } from '@dosseh/domain';
import type { PushGateway } from '../../../server/src/gateways/pushGateway';

/** Records sends. It delivers nothing unless `forwardTo` has given it a gateway. */
export class FakePushGateway implements PushGateway {
  readonly sends: { uids: readonly string[]; payload: PushPayload }[] = [];
  private delegate: PushGateway | undefined;

  forwardTo(delegate: PushGateway): this {
    this.delegate = delegate;
    return this;
  }

  async register(deviceId: string): Promise<void> {
    await this.delegate?.register(deviceId);
  }

  async send(uids: readonly string[], payload: PushPayload): Promise<void> {
    this.sends.push({ uids, payload });
    await this.delegate?.send(uids, payload);
  }
}
