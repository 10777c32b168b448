import { randomUUID } from 'node:crypto';
import { conflict, field, LIMITS, notFound, parse } from '@crm/domain';
import { object } from 'yup';
import { digest } from '../auth/tokens';
import type { Db } from '../db/tables';
import { route, type Route } from '../http/route';
import { readUpload } from '../http/upload';
import { claimFile, mayReadFile } from './attachments';
import { imageTypeOf } from './images';

const uploadFields = object({ id: field.id('Id') });

export const fileRoutes: Route[] = [
  route({
    method: 'POST',
    path: '/files',
    access: 'member',
    summary: 'Upload a photo or a campaign image',
    upload: true,
    body: uploadFields,
    checksOwnBody: true,
    status: 201,
    async handle({ caller: { member }, request, once }) {
      const { bytes, fields } = await readUpload(request, LIMITS.photoBytes);
      const given = parse(uploadFields, fields);
      const contentType = await imageTypeOf(bytes);
      const file = { dealershipId: member.dealershipId, id: given.id ?? randomUUID() };

      const store = async (trx: Db): Promise<{ id: string }> => {
        if (!(await claimFile(trx, { ...file, uploadedBy: member.id }))) {
          throw conflict('id_taken', 'Another file has this id', 'id');
        }
        // A repeat keeps the first upload: a file never changes, so phones may cache it for good.
        await trx
          .updateTable('files')
          .set({ contentType, bytes })
          .where((is) => is.and(file))
          .where('contentType', 'is', null)
          .execute();
        return { id: file.id };
      };
      return once(store, { ...given, file: digest(bytes) });
    },
  }),
  route({
    method: 'GET',
    path: '/files/:id',
    access: 'member',
    summary: 'Download a picture that a record you may see uses',
    async handle({ services: { db }, caller: { member }, id, reply }) {
      const file = await db
        .selectFrom('files')
        .selectAll()
        .where((is) => is.and({ dealershipId: member.dealershipId, id }))
        .executeTakeFirst();
      if (!file?.contentType || !(await mayReadFile(db, member, file))) throw notFound('picture');
      void reply.type(file.contentType).headers({
        'cache-control': 'private, max-age=31536000, immutable',
        vary: 'authorization',
      });
      return file.bytes;
    },
  }),
];
