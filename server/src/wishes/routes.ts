import type { Api } from '../platform/http/handle';

export async function registerWishes(_api: Api): Promise<void> {}
