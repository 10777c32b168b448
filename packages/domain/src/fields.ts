import * as yup from 'yup';
import { isDay } from './days';
import { LIMITS } from './limits';
import { MONTH_PATTERN } from './months';
import { Refusal } from './refusal';

type OptionalText = yup.StringSchema<string | undefined>;
type OptionalNumber = yup.NumberSchema<number | undefined>;

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const INSTANT = /^(\d{4}-\d\d-\d\d)T\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/;

export function isId(text: string): boolean {
  return UUID.test(text);
}

/** Counts an emoji or any other astral character once. */
export function characterCount(text: string): number {
  return text.length - (text.match(/[\uD800-\uDBFF][\uDC00-\uDFFF]/g)?.length ?? 0);
}

/** yup would turn a number or an object into text; a wrong type is an error here. */
function asText(label: string, tidy: (text: string) => string | null): OptionalText {
  return yup
    .string()
    .label(label)
    .typeError(`${label} must be text`)
    .transform((_cast, given: unknown) => (typeof given === 'string' ? tidy(given) : given));
}

function limited(label: string, max: number, tidy: (text: string) => string | null): OptionalText {
  // PostgreSQL cannot store NUL, and dropping it loses nothing that a person can see.
  return asText(label, (text) => tidy(text.replaceAll('\0', ''))).test({
    name: 'max',
    params: { max },
    message: `${label} can be at most ${max.toLocaleString('en-US')} characters`,
    test: (text) => !text || text.length <= max || characterCount(text) <= max,
  });
}

/** Text kept exactly as typed. */
export function verbatim(label: string, max: number): OptionalText {
  return limited(label, max, (text) => text);
}

export function text(label: string, max: number): OptionalText {
  return limited(label, max, (text) => text.trim());
}

/** Text that may be left out of a change, but not emptied. */
export function filledText(label: string, max: number): OptionalText {
  return text(label, max).min(1, `${label} is required`);
}

export function requiredText(label: string, max: number): yup.StringSchema<string> {
  return text(label, max).required(`${label} is required`);
}

/** Text where blank means none. */
export function textOrNull(
  label: string,
  max: number,
): yup.StringSchema<string | null | undefined> {
  return limited(label, max, (text) => text.trim() || null).nullable();
}

// yup's own rule refuses addresses with letters outside ASCII.
export const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+$/;
export const EMAIL_MESSAGE = 'Enter an e-mail address such as name@example.com';

export function email(): yup.StringSchema<string> {
  return limited('Email', LIMITS.email, (text) => text.trim().toLowerCase())
    .required('Email is required')
    .matches(EMAIL_PATTERN, { message: EMAIL_MESSAGE, excludeEmptyString: true });
}

export function id(label: string): OptionalText {
  return asText(label, (text) => text.toLowerCase()).matches(UUID, `${label} must be a UUID`);
}

export function choice<const T extends string>(
  label: string,
  values: readonly T[],
): yup.StringSchema<T | undefined> {
  return asText(label, (text) => text).oneOf(
    values,
    `${label} must be one of: ${values.join(', ')}`,
  );
}

function toUtc(text: string): string | undefined {
  const day = INSTANT.exec(text)?.[1];
  const time = day && isDay(day) ? Date.parse(text) : NaN;
  const utc = Number.isNaN(time) ? '' : new Date(time).toISOString();
  return INSTANT.test(utc) ? utc : undefined;
}

export function instant(label: string): OptionalText {
  return asText(label, (text) => toUtc(text) ?? text).test(
    'instant',
    `${label} must be a date and time with its zone, such as 2027-01-31T09:30:00Z`,
    (text) => text == null || toUtc(text) !== undefined,
  );
}

export function day(label: string): OptionalText {
  return asText(label, (text) => text.trim()).test(
    'day',
    `${label} must be a date such as 2027-01-31`,
    (text) => text == null || isDay(text),
  );
}

export function month(label: string): OptionalText {
  const message = `${label} must be a month such as 2027-01`;
  return asText(label, (text) => text.trim()).matches(MONTH_PATTERN, message);
}

export function number(label: string, min: number, max: number): OptionalNumber {
  const range = `${label} must be from ${min.toLocaleString('en-US')} to ${max.toLocaleString('en-US')}`;
  return yup
    .number()
    .label(label)
    .typeError(`${label} must be a number`)
    .transform((_cast, given: unknown) => given)
    .min(min, range)
    .max(max, range);
}

export function flag(label: string): yup.BooleanSchema<boolean | undefined> {
  return yup.boolean().label(label).typeError(`${label} must be true or false`).strict();
}

/** What the schema declares and no more, so that a client cannot set what the server owns. */
function declaredPart(schema: unknown, given: unknown): unknown {
  if (typeof given !== 'object' || given === null || schema instanceof yup.MixedSchema)
    return given;
  if (schema instanceof yup.ArraySchema && Array.isArray(given)) {
    const max = schema.tests.find(({ OPTIONS }) => OPTIONS?.name === 'max')?.OPTIONS?.params?.max;
    // One item past the limit is enough to refuse, however many were sent.
    const items = given.slice(0, Number(max ?? Infinity) + 1);
    return items.map((item) => declaredPart(schema.innerType, item));
  }
  // Still the wrong type, but yup would call the original's `toString`, which JSON can replace.
  if (!(schema instanceof yup.ObjectSchema)) return {};
  if (Array.isArray(given)) return [];
  return Object.fromEntries(
    Object.entries(schema.fields).flatMap(([name, field]) => {
      const value = (given as Record<string, unknown>)[name];
      return value === undefined ? [] : [[name, declaredPart(field, value)]];
    }),
  );
}

/** The input in its stored form, or a Refusal that names each field at fault. */
export function parse<Schema extends yup.AnyObjectSchema>(
  schema: Schema,
  input: unknown,
): yup.InferType<Schema> {
  if (typeof input !== 'object' || input === null || Array.isArray(input)) {
    throw new Refusal(400, { code: 'invalid', message: 'The body must be a JSON object' });
  }
  try {
    return schema.validateSync(declaredPart(schema, input), { abortEarly: false });
  } catch (error) {
    if (!yup.ValidationError.isError(error)) throw error;
    const fields: Record<string, string> = {};
    for (const { path, message } of error.inner) fields[path ?? ''] ??= message;
    const message = Object.values(fields)[0] ?? error.message;
    throw new Refusal(422, { code: 'invalid', message, fields });
  }
}
