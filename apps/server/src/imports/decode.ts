import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';
import iconv from 'iconv-lite';
import { fileRefusal } from './rejections';

const DETECT = `
  const { parentPort, workerData } = require('node:worker_threads');
  parentPort.postMessage(require(workerData.chardet).detect(workerData.bytes));`;

/** How .xlsx, .ods and .numbers files (ZIP), and .xls files, begin. */
const WORKBOOK_SIGNATURES = ['504b0304', 'd0cf11e0'];

const SAVE_AS_CSV = 'In your spreadsheet, choose Save As, then "CSV UTF-8", and import that file.';

/** In a thread of its own: chardet takes long enough over a large file to hold up check-ins. */
async function encodingOf(bytes: Buffer): Promise<string> {
  const workerData = { chardet: createRequire(import.meta.url).resolve('chardet'), bytes };
  const worker = new Worker(DETECT, { eval: true, execArgv: [], workerData });
  return String((await once(worker, 'message'))[0]);
}

export async function decodeFile(bytes: Buffer): Promise<string> {
  if (WORKBOOK_SIGNATURES.includes(bytes.toString('hex', 0, 4))) {
    throw fileRefusal(`This is a workbook, not a CSV file. ${SAVE_AS_CSV}`);
  }
  const encoding = await encodingOf(bytes);
  const text = iconv.encodingExists(encoding) ? iconv.decode(bytes, encoding) : undefined;
  if (text === undefined || text.includes('\0')) {
    throw fileRefusal(`This file cannot be read as text. ${SAVE_AS_CSV}`);
  }
  return text;
}
