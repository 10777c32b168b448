/** What every error reply holds. */
export interface ErrorBody {
  code: string;
  message: string;
  /** A message for each field at fault, by its path in the request. */
  fields?: Record<string, string>;
  /** With `visit_in_progress`: the visit that is still open. */
  visitId?: string;
}

/** A definite "no", with the HTTP status that carries it. Nothing has changed. */
export class Refusal extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(status: number, body: ErrorBody) {
    super(body.message);
    this.name = 'Refusal';
    this.status = status;
    this.body = body;
  }
}

export function invalid(field: string, message: string): Refusal {
  return new Refusal(422, { code: 'invalid', message, fields: { [field]: message } });
}

export function forbidden(message: string): Refusal {
  return new Refusal(403, { code: 'forbidden', message });
}

export function notFound(noun: string): Refusal {
  const message = `This ${noun} no longer exists, or is not assigned to you`;
  return new Refusal(404, { code: 'not_found', message });
}

export function conflict(code: string, message: string, field?: string): Refusal {
  return new Refusal(409, { code, message, ...(field && { fields: { [field]: message } }) });
}
