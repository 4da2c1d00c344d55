import { Refusal } from '@twinlatch/rules';
import { i18n } from '../i18n';

/** What to tell the user about an error. A locale can reword a refusal under `refusals.<code>`. */
export function failureText(error) {
  if (error instanceof Refusal) {
    const key = `refusals.${error.code}`;
    return i18n.exists(key) ? i18n.t(key, error.details) : error.message;
  }
  return i18n.t(`common.failure.${error?.reason ?? 'unexpected'}`);
}
