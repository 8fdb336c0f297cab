import { i18n } from '../../i18n';

/** Builds the Send button of a snackbar that announces a new document. */
export function buildSendAction(onPress) {
  return { label: i18n.t('common:actions.send'), icon: 'send', primary: true, onPress };
}
