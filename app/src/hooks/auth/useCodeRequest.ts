import {
  accountApi,
  useRequestCodeMutation,
} from '../../redux/features/account/accountApi';
import { invitationsApi } from '../../redux/features/invitations/invitationsApi';
import { toFailure } from '../../services/failure';
import type { CodeRequest } from '../../types/auth';

const inSeconds = (seconds: number): number => Date.now() + seconds * 1000;

async function outcomeOf(
  call: Promise<{ data?: { resendAfter: number }; error?: unknown }>,
): Promise<CodeRequest> {
  const { data, error } = await call;
  if (data) return { outcome: 'taken', resendAt: inSeconds(data.resendAfter) };
  const { limit, retryAfter = 0 } = toFailure(error);
  if (limit !== 'codeResend') throw error;
  return { outcome: 'tooSoon', resendAt: inSeconds(retryAfter) };
}

/** With a link's token, a code goes out also where strangers may not register. */
export function useCodeRequest(
  token?: string,
): (phone: string) => Promise<CodeRequest> {
  const [requestCode] = useRequestCodeMutation();
  const [requestInvited] = invitationsApi.useRequestInvitedCodeMutation();
  return phone =>
    outcomeOf(
      token
        ? requestInvited({ body: { phone, token } })
        : requestCode({ body: { phone } }),
    );
}

/** For the number that a signed-in user is changing to. */
export function useNumberCodeRequest(): (
  phone: string,
) => Promise<CodeRequest> {
  const [requestCode] = accountApi.useRequestNumberCodeMutation();
  return phone => outcomeOf(requestCode({ body: { phone } }));
}
