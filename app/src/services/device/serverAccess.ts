import { observable } from '../../utils/observable';

interface Access {
  /** The server's origin, with no slash at the end. Empty in a browser. */
  address: string;
  accessToken: string | null;
}

export interface AuthorizedSource {
  uri: string;
  headers?: Record<string, string>;
}

let access: Access = { address: '', accessToken: null };
const version = observable(0);

/** What native image, video and download code needs to reach our server. */
export const serverAccess = {
  /** Each call also makes media that failed to load try again. */
  set(next: Access): void {
    access = next;
    version.set(count => count + 1);
  },

  version: version.get,
  subscribe: version.subscribe,

  /** A path is on our server and gets the token. A local URI never does. */
  source(pathOrUri: string): AuthorizedSource {
    if (!pathOrUri.startsWith('/')) return { uri: pathOrUri };
    const { address, accessToken } = access;
    return {
      uri: address + pathOrUri,
      headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
    };
  },
};
