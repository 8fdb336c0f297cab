import { getErrorCode } from '../api/ApiError';
import { i18n } from './index';

/** Translates an error or its code, from `namespace` first. An unlisted code is `unknown`. */
export function getErrorMessage(errorOrCode, namespace) {
  const code = typeof errorOrCode === 'string' ? errorOrCode : getErrorCode(errorOrCode);
  const ownKeys = namespace ? [`${namespace}:errors.${code}`] : [];
  return i18n.t([...ownKeys, `errors:${code}`, 'errors:unknown']);
}

/** Translates a field's error, which is a code under `errors:fields` or a full key. */
export function getFieldErrorMessage(codeOrKey, t = i18n.t) {
  const key = /^\w+:\S+$/.test(codeOrKey) ? codeOrKey : `errors:fields.${codeOrKey}`;
  return t([key, 'errors:fields.invalid']);
}
