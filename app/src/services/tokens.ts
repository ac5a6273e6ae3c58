import { routes } from '@kith/protocol';
import { jwtDecode } from 'jwt-decode';
import { FailureError, toFailure } from './failure';
import type { Platform } from './platform';
import { request } from './request';

interface Issued {
  accessToken: string | null;
  refreshToken?: string;
}

interface Credentials extends Issued {
  /** The server that issued them, and the only one that they are sent to. */
  address: string;
  issuedAt: number;
}

const KEYCHAIN_NAME = 'tokens';
const RENEW_AT = 0.75;

/** Both ends come from the server's clock, which the device's need not match. */
function lifetimeMs(accessToken: string): number {
  const { exp, iat } = jwtDecode<{ exp: number; iat: number }>(accessToken);
  return (exp - iat) * 1000;
}

/** The tokens of one sign-in. */
export class Tokens {
  private held: Credentials;
  private refreshing: Promise<string> | null = null;
  private readonly ending = new AbortController();
  /** Aborts when the sign-in ends on this device. */
  readonly signal = this.ending.signal;
  /** Called when the server no longer knows this sign-in. */
  onExpired = (): void => {};
  /** Set before that, if the server says so. */
  accountDeleted = false;
  accountSuspended?: true;

  private constructor(
    private readonly platform: Platform,
    held: Credentials,
  ) {
    this.held = held;
    this.share();
  }

  static async issue(
    platform: Platform,
    address: string,
    { accessToken, refreshToken }: Issued,
  ): Promise<Tokens> {
    const held = { address, accessToken, refreshToken, issuedAt: Date.now() };
    await platform.keychain?.write(KEYCHAIN_NAME, JSON.stringify(held));
    return new Tokens(platform, held);
  }

  static async restore(
    platform: Platform,
    address: string,
  ): Promise<Tokens | null> {
    if (!platform.keychain) {
      return new Tokens(platform, { address, accessToken: null, issuedAt: 0 });
    }
    const saved = await platform.keychain.read(KEYCHAIN_NAME);
    const held: Credentials | null = saved ? JSON.parse(saved) : null;
    return held?.address === address ? new Tokens(platform, held) : null;
  }

  static async erase(platform: Platform): Promise<void> {
    await platform.keychain?.remove(KEYCHAIN_NAME);
  }

  get address(): string {
    return this.held.address;
  }

  async current(): Promise<string> {
    return this.held.accessToken ?? this.renew(null);
  }

  /** Replaces a refused token. Everyone who asks meanwhile shares one refresh. */
  async renew(refused: string | null): Promise<string> {
    const { accessToken } = this.held;
    if (accessToken && accessToken !== refused) return accessToken;
    this.refreshing ??= this.platform.tabs
      .lock('refresh', () => this.refresh())
      .finally(() => (this.refreshing = null));
    return this.refreshing;
  }

  /** Asks the server whether this sign-in has ended. No answer is not a yes. */
  hasEnded(): Promise<boolean> {
    return this.renew(this.held.accessToken).then(
      () => false,
      error => toFailure(error).code === 'unauthorized',
    );
  }

  /** Pictures and videos load by themselves and cannot refresh on a 401. */
  async renewIfOld(): Promise<void> {
    const { accessToken, issuedAt } = this.held;
    const age = Date.now() - issuedAt;
    if (accessToken && age > RENEW_AT * lifetimeMs(accessToken)) {
      await this.renew(accessToken);
    }
  }

  share(): void {
    const { address, accessToken } = this.held;
    this.platform.shareAccess({ address, accessToken });
  }

  end(): void {
    this.ending.abort();
    this.held = { address: this.address, accessToken: null, issuedAt: 0 };
    this.share();
  }

  private async refresh(): Promise<string> {
    const { address, signal } = this;
    const body = { refreshToken: this.held.refreshToken };
    try {
      const fresh = await request(
        routes.refresh,
        { body },
        { address, signal },
      );
      if (signal.aborted) throw new FailureError('offline');
      this.held = { ...fresh, address, issuedAt: Date.now() };
      await this.platform.keychain?.write(
        KEYCHAIN_NAME,
        JSON.stringify(this.held),
      );
      this.share();
      return fresh.accessToken;
    } catch (error) {
      const failure = toFailure(error);
      if (failure.accountDeleted) this.accountDeleted = true;
      this.accountSuspended ??= failure.accountSuspended;
      if (failure.code === 'unauthorized') this.onExpired();
      throw error;
    }
  }
}
