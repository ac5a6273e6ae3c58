import type { Attachment } from '@kith/protocol';
import axios from 'axios';
import { outboxFiles } from '../device/outboxFiles';
import { FailureError, toFailure } from '../failure';
import type { UploadContext } from '../uploadTypes';
import { unlessStalled } from './stallGuard';

interface Form {
  method: string;
  path: string;
  fields?: Record<string, string>;
  key: string;
  mime: string;
}

export function sendForm(
  { method, path, fields = {}, key, mime }: Form,
  context: UploadContext,
): Promise<Attachment> {
  const { http, files = outboxFiles } = context;
  return http.authorized(async token => {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) {
      form.append(name, value);
    }
    // The real name is a field, as phones percent-encode this one.
    form.append('file', await files.formPart(key, { name: 'file', mime }));
    const { data } = await unlessStalled(context, ({ signal, moved }) =>
      axios
        .request<Attachment>({
          method,
          url: http.address() + path,
          data: form,
          headers: {
            Authorization: `Bearer ${token}`,
            // The platform adds the boundary. Left alone, axios mislabels a phone's form.
            'Content-Type': 'multipart/form-data',
          },
          signal,
          onUploadProgress: ({ loaded, total }) =>
            moved(loaded, total ?? Infinity),
        })
        .catch(error => Promise.reject(new FailureError(toFailure(error)))),
    );
    // A captive portal answers 200 with a page.
    if (!data?.id) throw new FailureError('unavailable');
    return data;
  });
}
