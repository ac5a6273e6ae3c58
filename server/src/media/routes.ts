import type { Api } from '../platform/http/handle';

export async function registerMedia(_api: Api): Promise<void> {}
