import type { Client } from '../../testing/client';

export function formOf(bytes: Buffer, name: string, fields: object = {}) {
  const body = new FormData();
  for (const [key, value] of Object.entries(fields)) body.set(key, value);
  body.set('file', new Blob([bytes], { type: 'image/jpg' }), name);
  return body;
}

export const tryUpload = (
  who: Client,
  kind: string,
  bytes: Buffer,
  name = 'item',
) => who.try('upload', { body: formOf(bytes, name, { kind }) });

/** Answers the attachment, and throws on a refusal. */
export const upload = (
  who: Client,
  kind: string,
  bytes: Buffer,
  name = 'item',
) => who.call('upload', { body: formOf(bytes, name, { kind }) });

export async function download(who: Client, path: string, range?: string) {
  const response = await who.fetch(path, { headers: range ? { range } : {} });
  const { status, headers } = response;
  return { status, headers, bytes: Buffer.from(await response.arrayBuffer()) };
}

const TUS = { 'tus-resumable': '1.0.0' };
const base64 = (text: string) => Buffer.from(text).toString('base64');

/** One tus upload. Each step may go through another client, and so another server. */
export class Resumable {
  private constructor(readonly path: string) {}

  static tryStart(who: Client, kind: string, size: number, name = 'item') {
    return who.fetch('/uploads/resumable', {
      method: 'POST',
      headers: {
        ...TUS,
        'upload-length': `${size}`,
        'upload-metadata': `kind ${base64(kind)},fileName ${base64(name)}`,
      },
    });
  }

  static async start(who: Client, kind: string, size: number, name?: string) {
    const response = await Resumable.tryStart(who, kind, size, name);
    if (response.status !== 201) throw new Error(await response.text());
    return new Resumable(response.headers.get('location')!);
  }

  static patchHeaders(offset: number) {
    return {
      ...TUS,
      'upload-offset': `${offset}`,
      'content-type': 'application/offset+octet-stream',
    };
  }

  send(who: Client, offset: number, body: Buffer) {
    const headers = Resumable.patchHeaders(offset);
    return who.fetch(this.path, { method: 'PATCH', headers, body });
  }

  /** Answers null when the server knows no such upload. */
  async offset(who: Client) {
    const answer = await who.fetch(this.path, { method: 'HEAD', headers: TUS });
    return answer.ok ? Number(answer.headers.get('upload-offset')) : null;
  }

  cancel(who: Client) {
    return who.fetch(this.path, { method: 'DELETE', headers: TUS });
  }

  finish(who: Client) {
    const id = this.path.split('/').at(-1);
    return who.try('finishResumable', { params: { id } });
  }
}
