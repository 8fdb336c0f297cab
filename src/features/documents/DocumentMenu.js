import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { HeaderMenu } from '../../components';
import { getKindIcon } from './kinds';

function getSource({ inspectionId, leaseId, rentPeriodId }) {
  if (inspectionId) {
    const route = ['InspectionEditor', { inspectionId }];
    return { name: 'inspection', icon: getKindIcon('inspection'), route };
  }
  if (rentPeriodId) {
    const route = ['RentPeriodDetail', { rentPeriodId }];
    return { name: 'rentPeriod', icon: 'calendar-month-outline', route };
  }
  return { name: 'lease', icon: 'file-sign', route: ['LeaseDetail', { leaseId }] };
}

export function DocumentMenu({ document, onShowHistory, onReissue, onVoid }) {
  const { t } = useTranslation('documents');
  const navigation = useNavigation();
  const source = getSource(document);
  const actions = [
    { label: t('history.title'), icon: 'history', onPress: onShowHistory },
    {
      label: t(`viewer.sources.${source.name}`),
      icon: source.icon,
      onPress: () => navigation.navigate(...source.route),
    },
    onReissue &&
      !document.voidedAt && {
        label: t('reissue.confirm'),
        description: t('reissue.description'),
        icon: 'file-refresh-outline',
        onPress: onReissue,
      },
    onVoid && {
      label: t('void.action'),
      icon: 'file-cancel-outline',
      destructive: true,
      onPress: onVoid,
    },
  ];
  return <HeaderMenu title={document.number ?? t('numberPending')} actions={actions} />;
}
