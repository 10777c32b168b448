import { commands, localDay } from '@crm/domain';
import sharp from 'sharp';
import type { App } from './app';

let jpeg: Promise<Buffer> | undefined;

export async function smallPhoto() {
  const create = { width: 8, height: 8, channels: 3, background: 'gray' } as const;
  jpeg ??= sharp({ create }).jpeg().toBuffer();
  return new Blob([new Uint8Array(await jpeg)], { type: 'image/jpeg' });
}

/** What a rep does on the screens. Each resolves once it is stored, a create to the new id. */
export function workOn(app: App) {
  const { account } = app;

  async function create(command: any, input: object) {
    const id = account.newId();
    await account.submit(command, id, input);
    return id;
  }

  return {
    createCustomer: (accountNo: string, name = 'Canal Street Auto') =>
      create(commands.createCustomer, { name, type: 'mechanical', accountNo }),
    addVisit: (customerId: string) =>
      create(commands.scheduleVisit, { customerId, scheduledAt: account.now() }),
    addTask(title: string, fields: object = {}) {
      const today = localDay(account.now());
      return create(commands.addTask, { title, dueDate: today, createdOn: today, ...fields });
    },
    logIssue: (customerId: string, fields: object = {}) =>
      create(commands.logIssue, {
        customerId,
        category: 'damaged',
        description: 'Bent fender',
        ...fields,
      }),
    async addPhoto(file?: Blob) {
      const id = account.newId();
      app.phone.photoFiles.set(id, file ?? (await smallPhoto()));
      await account.submitPhoto(id, 'Bent fender');
      return id;
    },
    checkIn: (visitId: string) =>
      account.submit(commands.checkIn, visitId, {
        status: 'in_progress',
        checkInAt: account.now(),
      }),
    checkOut: (visitId: string) =>
      account.submit(commands.checkOut, visitId, {
        status: 'completed',
        outcome: 'productive',
        checkOutAt: account.now(),
      }),
    /** Adds to the visit's notes and leaves the editor. */
    typeNotes(visitId: string, added: string) {
      const before = account.notes.textOf(visitId) ?? app.shown('visits', visitId).notes;
      account.notes.type(visitId, before + added, before);
      return account.notes.commit();
    },
  };
}
