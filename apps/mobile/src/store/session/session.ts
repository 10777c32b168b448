import {
  Refusal,
  type Identity,
  type newDealershipSchema,
  type resetPasswordSchema,
  type SignedIn,
  type signInSchema,
  type signUpSchema,
} from '@crm/domain';
import { configureStore, Tuple, type Store } from '@reduxjs/toolkit';
import type { InferType } from 'yup';
import { Api, Http } from '@/services/api';
import type { Device } from '@/services/device';
import { Account } from '../account';
import { decode, encode } from '../stored';
import { readSignIn, SIGN_IN_KEY, SignIn, tokensOf, type StoredSignIn } from './signIn';
import { sessionNoted, sessionReducer, type SessionState } from './state';

const SERVER_KEY = 'crm/server';

/** Who is signed in on this device. Its methods reject with a Refusal or Trouble. */
export class Session {
  readonly store: Store<SessionState> = configureStore({
    reducer: sessionReducer,
    middleware: () => new Tuple(),
    devTools: false,
  });
  /** Set in the `ready` phase. */
  account: Account | null = null;
  private readonly device: Device;
  private current: { signIn: SignIn; api: Api } | null = null;

  constructor(device: Device, configuredServerUrl: string) {
    this.device = device;
    this.note({ serverUrl: configuredServerUrl });
  }

  /** Resumes the stored sign-in, with no request: the app must open without signal. */
  async start(): Promise<void> {
    const { device } = this;
    const serverUrl = decode<string>(await device.storage.getItem(SERVER_KEY).catch(() => null));
    if (serverUrl) this.note({ serverUrl });
    await this.followStorage();
    device.onOtherTabWrite?.((key) => key === SIGN_IN_KEY && void this.followStorage());
  }

  async setServer(serverUrl: string): Promise<void> {
    this.note({ serverUrl });
    await this.device.storage.setItem(SERVER_KEY, encode(serverUrl));
  }

  signIn(input: InferType<typeof signInSchema>): Promise<void> {
    return this.enter('/auth/sign-in', input);
  }

  signUp(input: InferType<typeof signUpSchema>): Promise<void> {
    return this.enter('/auth/sign-up', input);
  }

  resetPassword(input: InferType<typeof resetPasswordSchema>): Promise<void> {
    return this.enter('/auth/reset-password', input);
  }

  createDealership(input: InferType<typeof newDealershipSchema>): Promise<void> {
    return this.join('/dealerships', input);
  }

  redeemInvite(code: string): Promise<void> {
    return this.join('/invites/redeem', { code });
  }

  /** Works without signal; the server is told if it can be reached. */
  async signOut(): Promise<void> {
    const signIn = this.current?.signIn;
    if (!signIn) return;
    await this.end(signIn, null);
    const data = { refreshToken: signIn.state.refreshToken };
    signIn.http.request({ method: 'POST', url: '/auth/sign-out', data }).catch(() => undefined);
  }

  private async enter(url: string, data: object): Promise<void> {
    const { device } = this;
    const { serverUrl } = this.store.getState();
    const request = { method: 'POST', url, data, expect: 'accessToken' };
    const reply = await new Http(serverUrl, device).request<SignedIn>(request);
    const state = { id: device.newId(), serverUrl, ...tokensOf(device, reply) };
    await this.inTurn(() => this.adopt(state, { save: true }));
  }

  private async join(url: string, data: object): Promise<void> {
    if (!this.current) return;
    const { api, signIn } = this.current;
    const refusal = await api.post(url, data).then(
      () => null,
      (error: unknown) => (error instanceof Refusal ? error : Promise.reject(error)),
    );
    // Asked even after a refusal: an earlier try may have succeeded and lost its reply.
    const identity = await api.get<Identity>('/me', {}, 'member');
    if (refusal && !identity.member) throw refusal;
    await this.inTurn(() => this.adopt({ ...signIn.state, ...identity }, { save: true }));
  }

  /** Makes this tab agree with the stored sign-in, which another tab may have changed. */
  private followStorage(): Promise<void> {
    return this.inTurn(async () => {
      const stored = await readSignIn(this.device);
      const held = this.current?.signIn.state;
      if (!stored) await this.leave(null);
      else if (stored.id !== held?.id || (stored.member && !this.account)) await this.adopt(stored);
    });
  }

  private async adopt(state: StoredSignIn, { save = false } = {}): Promise<void> {
    if (this.account) await this.leave(null);
    this.current?.signIn.abandon();
    const signIn: SignIn = new SignIn(this.device, state, (why) => void this.end(signIn, why));
    const api = new Api(signIn.http, signIn);
    this.current = { signIn, api };
    if (save) await signIn.update({});
    const { serverUrl, member, dealership } = state;
    if (member && dealership) {
      const account = new Account(this.device, api, { serverUrl, member, dealership });
      await account.open();
      this.account = account;
    }
    this.note({ phase: this.account ? 'ready' : 'joining', serverUrl, notice: null });
  }

  private end(signIn: SignIn, notice: string | null): Promise<void> {
    return this.inTurn(async () => {
      if (this.current?.signIn !== signIn) return;
      signIn.abandon();
      // Before Sign-in shows, or closing the app at that moment would leave the member signed in.
      if ((await readSignIn(this.device))?.id === signIn.state.id) {
        await this.device.storage.multiRemove([SIGN_IN_KEY]).catch(() => undefined);
      }
      await this.leave(notice);
    });
  }

  private async leave(notice: string | null): Promise<void> {
    const { account } = this;
    this.current?.signIn.abandon();
    this.current = null;
    this.account = null;
    this.note({ phase: 'signed_out', notice });
    await account?.close();
  }

  private inTurn(work: () => Promise<void>): Promise<void> {
    return this.device.withLock('session', work);
  }

  private note(changes: Partial<SessionState>): void {
    this.store.dispatch(sessionNoted(changes));
  }
}
