import { type ApiError, ERRORS, issueTexts } from '@kith/protocol';
import { i18n } from '.';
import { areas } from './areas';
import { errors } from './errors';
import { refusalsInSpanish } from './refusals';

const english: Record<string, string> = {
  ...issueTexts,
  ...Object.fromEntries(
    Object.entries(ERRORS).map(([code, [, text]]) => [code, text]),
  ),
};

/** An area may word its own refusals, under `refusals`. */
export const spanish: Record<string, string> = Object.assign(
  {},
  refusalsInSpanish,
  ...Object.values(areas).map(({ es }) =>
    'refusals' in es ? es.refusals : {},
  ),
);

const refusalText = (key: string): string | undefined =>
  (i18n.language === 'es' ? spanish : english)[key];

/** A schema's complaint about a field. */
export const issueText = (issue: string): string =>
  refusalText(issue) ?? i18n.t('errors.invalidValue');

function waitText(seconds: number): string {
  if (seconds < 120) return i18n.t('errors.waitSeconds', { count: seconds });
  if (seconds < 7200) {
    return i18n.t('errors.waitMinutes', { count: Math.ceil(seconds / 60) });
  }
  return i18n.t('errors.waitHours', { count: Math.ceil(seconds / 3600) });
}

/** The code of a failure, or the reason of a device's. */
export function errorCode(error: unknown): string | undefined {
  const { code, reason } = (error ?? {}) as { code?: string; reason?: string };
  return code ?? reason;
}

/** What to tell a person of anything that failed. */
export function errorText(error: unknown): string {
  const { reason, message } = (error ?? {}) as Record<string, unknown>;
  if (reason === 'permission' || reason === 'unavailable') {
    return i18n.t(`errors.${reason}.${message as 'camera'}`);
  }
  const code = errorCode(error) ?? '';
  // A thrown failure holds the refusal, and a query's error is one.
  const {
    issue,
    limit = '',
    retryAfter = 1,
  }: Partial<ApiError> = Object(Object(error).failure ?? error);
  if (issue) return issueText(issue);
  if (code === 'rate_limited') {
    const name = (limit in errors.en.limits ? limit : 'other') as 'other';
    return `${i18n.t(`errors.limits.${name}`)} ${waitText(retryAfter)}`;
  }
  const own = (code in errors.en ? code : 'unknown') as 'unknown';
  return refusalText(code) ?? i18n.t(`errors.${own}`);
}
