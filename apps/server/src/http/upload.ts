import { invalid, Refusal } from '@crm/domain';
import type { FastifyError, FastifyRequest } from 'fastify';

export interface Upload {
  bytes: Buffer;
  /** The form's text fields, whether they came before or after the file. */
  fields: Record<string, unknown>;
}

const FORM_LIMITS = { files: 1, fields: 10, parts: 11, fieldSize: 1000 };

/** Room for a form's boundaries, headings and text fields. */
const FORM_OVERHEAD_BYTES = 20_000;

function tooLarge(maxBytes: number): Refusal {
  const message = `The file can be at most ${maxBytes / 1_000_000} MB`;
  return new Refusal(413, { code: 'too_large', message, fields: { file: message } });
}

async function readForm(request: FastifyRequest, maxBytes: number): Promise<Upload> {
  let bytes: Buffer | undefined;
  const fields: [string, unknown][] = [];
  try {
    for await (const part of request.parts({ limits: { ...FORM_LIMITS, fileSize: maxBytes } })) {
      if (part.type === 'field') fields.push([part.fieldname, part.value]);
      else if (part.fieldname === 'file') bytes = await part.toBuffer();
      else part.file.resume();
    }
  } catch (error) {
    if ((error as FastifyError).code === 'FST_REQ_FILE_TOO_LARGE') throw tooLarge(maxBytes);
    // The form parser's other errors carry no status, and each is about what was sent.
    const message = 'The body must be a multipart form with one file';
    throw new Refusal(400, { code: 'invalid', message });
  }
  if (!bytes) throw invalid('file', 'Send a file in the field "file"');
  return { bytes, fields: Object.fromEntries(fields) };
}

/** Reads a multipart form with the field `file`, holding no more than `maxBytes` of it. */
export function readUpload(request: FastifyRequest, maxBytes: number): Promise<Upload> {
  return new Promise((resolve, reject) => {
    readForm(request, maxBytes).then(resolve, reject);
    // The parser reports an oversized part only at its end, however far off that is.
    let allowance = maxBytes + FORM_OVERHEAD_BYTES;
    request.raw.on('data', function count(chunk: Buffer) {
      allowance -= chunk.length;
      if (allowance >= 0) return;
      request.raw.off('data', count).unpipe().resume();
      reject(tooLarge(maxBytes));
    });
  });
}
