import type { Api } from '../platform/http/handle';

export async function registerWallet(_api: Api): Promise<void> {}
