import type { Identity, SignedIn } from '@crm/domain';
import { Http, Trouble, type Credentials } from '@/services/api';
import type { Device } from '@/services/device';
import { decode, encode } from '../stored';

export const SIGN_IN_KEY = 'crm/sign-in';

/** Renews a token a little before the server would refuse it. */
const FRESH_SHARE = 0.9;

export interface StoredSignIn extends Identity {
  /** Tells this sign-in from a later one in another tab, whose tokens are someone else's. */
  id: string;
  serverUrl: string;
  accessToken: string;
  refreshToken: string;
  /** By the device's clock, which may be wrong: then a 401 prompts the refresh instead. */
  freshUntil: number;
}

export async function readSignIn(device: Device): Promise<StoredSignIn | undefined> {
  return decode(await device.storage.getItem(SIGN_IN_KEY).catch(() => null));
}

export function tokensOf(
  device: Device,
  { expiresIn, ...reply }: SignedIn,
): Omit<StoredSignIn, 'id' | 'serverUrl'> {
  return { ...reply, freshUntil: device.now() + expiresIn * 1000 * FRESH_SHARE };
}

/** One sign-in's tokens, kept on the device and shared with other tabs. */
export class SignIn implements Credentials {
  readonly http: Http;
  readonly ended: (message: string) => void;
  state: StoredSignIn;
  private readonly device: Device;
  private savedRefreshToken: string;
  private abandoned = false;

  constructor(device: Device, state: StoredSignIn, ended: (message: string) => void) {
    this.device = device;
    this.state = state;
    this.savedRefreshToken = state.refreshToken;
    this.ended = ended;
    this.http = new Http(state.serverUrl, device);
  }

  accessToken(): string {
    return this.state.accessToken;
  }

  isFresh(): boolean {
    return !this.abandoned && this.device.now() < this.state.freshUntil;
  }

  renew(): Promise<void> {
    return this.device.withLock('refresh', async () => {
      if (this.abandoned) throw new Trouble('no_connection', 'Signed out');
      const stored = await readSignIn(this.device);
      // Another tab may have rotated the tokens. A failed save leaves older ones, which are no use.
      if (stored?.id === this.state.id && stored.refreshToken !== this.savedRefreshToken) {
        this.state = stored;
        this.savedRefreshToken = stored.refreshToken;
      }
      const data = { refreshToken: this.state.refreshToken };
      const request = { method: 'POST', url: '/auth/refresh', data, expect: 'accessToken' };
      await this.update(tokensOf(this.device, await this.http.request<SignedIn>(request)));
    });
  }

  /** If storage fails, the sign-in still lasts until the app closes. */
  async update(changes: Partial<StoredSignIn>): Promise<void> {
    this.state = { ...this.state, ...changes };
    if (this.abandoned) return;
    const { refreshToken } = this.state;
    await this.device.storage.setItem(SIGN_IN_KEY, encode(this.state)).then(
      () => (this.savedRefreshToken = refreshToken),
      () => undefined,
    );
  }

  /** From here on it makes no request and stores nothing. */
  abandon(): void {
    this.abandoned = true;
  }
}
