import { ApiError, NetworkError } from '@/api/errors';

import { i18n } from './index';
import { resources } from './resources';

/** The user-facing text for `error`. An ApiError resolves to `errors.<code>` of any namespace. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof NetworkError) return i18n.t('errors.needsConnection');
  if (error instanceof ApiError) {
    for (const namespace of Object.keys(resources.en)) {
      const message: unknown = i18n.getResource(i18n.language, namespace, `errors.${error.code}`);
      if (typeof message === 'string') return message;
    }
    if (error.status === 429) return i18n.t('errors.tooManyRequests');
  }
  return i18n.t('errors.unknown');
}
