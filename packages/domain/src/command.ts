import * as yup from 'yup';
import type { Call } from './protocol';
import type { Reading } from './reads';
import { COLLECTION_PATHS, type Collection } from './records';
import type { Workspace } from './workspace';

/** One kind of change that a user can make. The phone, the server and the stand-in all run it. */
export interface Command<Schema extends yup.AnyObjectSchema = yup.AnyObjectSchema> {
  /** In plain words, as the Sync screen and the API reference show it. */
  label: string;
  method: Call['method'];
  collection: Collection;
  schema: Schema;
  /** Tells commands that share a route apart. Every one that a body selects runs, in order. */
  selectedBy?(body: Record<string, unknown>): boolean;
  /** `id` is the record in the path, or the one to create. Throws a Refusal. */
  run(workspace: Workspace, id: string, input: yup.InferType<Schema>): Reading<void>;
}

export type InputOf<C extends Command> = yup.InferType<C['schema']>;

export const noInput = yup.object({});

export function command<Schema extends yup.AnyObjectSchema>(
  definition: Command<Schema>,
): Command<Schema> {
  return definition;
}

export function anyOf(...names: string[]): (body: Record<string, unknown>) => boolean {
  return (body) => names.some((name) => body[name] !== undefined);
}

/** The HTTP call that runs a command on the record `id`, or creates that record. */
export function callFor(command: Command, id: string, input: object = {}): Call {
  const { method } = command;
  const path = COLLECTION_PATHS[command.collection];
  if (method === 'POST') return { method, path, body: { ...input, id } };
  return { method, path: `${path}/${id}`, ...(method === 'PATCH' && { body: { ...input } }) };
}
