import { useRequestCodeMutation } from '../../redux/features/account/accountApi';
import { invitationsApi } from '../../redux/features/invitations/invitationsApi';
import { toFailure } from '../../services/failure';
import type { CodeRequest } from '../../types/auth';

const inSeconds = (seconds: number): number => Date.now() + seconds * 1000;

/** With a link's token, a code goes out also where strangers may not register. */
export function useCodeRequest(
  token?: string,
): (phone: string) => Promise<CodeRequest> {
  const [requestCode] = useRequestCodeMutation();
  const [requestInvited] = invitationsApi.useRequestInvitedCodeMutation();
  return async phone => {
    const { data, error } = await (token
      ? requestInvited({ body: { phone, token } })
      : requestCode({ body: { phone } }));
    if (data) {
      return { outcome: 'taken', resendAt: inSeconds(data.resendAfter) };
    }
    const { limit, retryAfter = 0 } = toFailure(error);
    if (limit !== 'codeResend') throw error;
    return { outcome: 'tooSoon', resendAt: inSeconds(retryAfter) };
  };
}
