import type { SyncedCollection } from '@crm/domain';
import { isWaiting } from '@/store/queue/write';
import { rowOf, rowsOf } from '@/store/records/table';
import { Session } from '@/store/session/session';
import type { FakeDevice } from './fakeDevice';
import { Phone, type PhoneOptions } from './phone';

/** The app's real session and store, running on a fake phone or in one of its tabs. */
export class App {
  readonly phone: Phone;
  readonly device: FakeDevice;
  readonly session: Session;
  private readonly serverUrl: string;

  constructor(phone: Phone, serverUrl: string) {
    this.phone = phone;
    this.serverUrl = serverUrl;
    this.device = phone.launch();
    this.session = new Session(this.device, serverUrl);
  }

  get account() {
    if (!this.session.account) throw new Error('No member is signed in');
    return this.session.account;
  }

  get phase() {
    return this.session.store.getState().phase;
  }

  get state() {
    return this.account.store.getState();
  }

  get waiting() {
    return this.state.records.queue.filter(isWaiting);
  }

  get notSent() {
    return this.state.records.queue.filter((write) => write.refused);
  }

  /** A record as the screens show it. */
  shown(collection: SyncedCollection, id: string): any {
    return rowOf<any>(this.state.records.shown[collection], id);
  }

  allShown(collection: SyncedCollection): readonly any[] {
    return rowsOf<any>(this.state.records.shown[collection]);
  }

  isUnsynced(id: string) {
    return rowOf(this.state.records.unsynced, id) !== undefined;
  }

  async signIn({ email, password }: { email: string; password: string }) {
    await this.session.signIn({ email, password });
    await this.phone.settle();
  }

  /** Kills this run of the app without warning, and starts another. */
  relaunch() {
    this.device.kill();
    return openApp(this.phone, this.serverUrl);
  }

  /** On a phone made with `browser: true`. */
  openTab() {
    return openApp(this.phone, this.serverUrl);
  }
}

/** Starts the app on whatever the phone has stored, and lets it finish what it can. */
export async function openApp(phone: Phone, serverUrl: string) {
  const app = new App(phone, serverUrl);
  await app.session.start();
  await phone.settle();
  return app;
}

/** A new phone on which this user has signed in and synced. */
export async function signedInApp(
  server: { url: string },
  user: { email: string; password: string },
  options?: PhoneOptions,
) {
  const app = await openApp(new Phone(options), server.url);
  await app.signIn(user);
  return app;
}
