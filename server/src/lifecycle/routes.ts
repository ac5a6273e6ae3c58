import type { Api } from '../platform/http/handle';

export async function registerLifecycle(_api: Api): Promise<void> {}
