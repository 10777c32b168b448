import { sql, type Kysely, type SqlBool } from 'kysely';

/** So that a rep's insights count their own visits without passing over every colleague's. */
export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createIndex('visits_completed_by_repId')
    .on('visits')
    .columns(['dealershipId', 'repId', 'checkInAt', 'outcome'])
    .where(sql<SqlBool>`status = 'completed' and deleted = 0`)
    .execute();
}
