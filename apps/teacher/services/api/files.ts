import type { Period } from '@tasmee/rules';
import type { MadeFile } from '../device/FileTypes';
import { api } from '.';
import { request, type Send } from './request';

// The generated client speaks in Blobs, which React Native can neither make from bytes nor read.

/** A file takes longer than a record to make and to carry. */
const FILE_TIMEOUT_MS = 90_000;

const sendFile: Send = (config) =>
  request({ ...config, timeout: FILE_TIMEOUT_MS, ...(config.responseType && { responseType: 'arraybuffer' }) });

/** What a file or pasted text holds. Nothing is stored. */
export const previewClassList = (circleId: string, list: ArrayBuffer | string) =>
  api.importRoster(circleId, list as unknown as Blob, { preview: 'true' }, sendFile);

const TYPES = { xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet', csv: 'text/csv' };

export type FileFormat = keyof typeof TYPES;
export type RegisterQuery = Period & { format: FileFormat };

async function fileOf(reply: Promise<Blob>, subject: string, { from, to, format }: RegisterQuery): Promise<MadeFile> {
  const name = subject.replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ');
  const bytes = (await reply) as unknown as ArrayBuffer;
  return { name: `${`${name} ${from} ${to}`.trim()}.${format}`, type: TYPES[format], bytes };
}

export const fetchRegister = (circle: { id: string; name: string }, query: RegisterQuery) =>
  fileOf(api.exportRegister(circle.id, query, sendFile), circle.name, query);

export const fetchOverview = (facilityName: string, query: RegisterQuery) =>
  fileOf(api.exportOverview(query, sendFile), facilityName, query);
