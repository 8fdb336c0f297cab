import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Button, FooterActions } from '../../../components';
import { useSendDocument } from '../../documents';
import { selectLiveReceipt } from '../../documents/selectors';
import { selectReceiptState } from '../selectors';
import { useIssueDocument } from '../useIssueDocument';

/** Pins the period's next step: take a payment, generate the receipt, then send it. */
export function PeriodFooter({ period, onAddPayment }) {
  const { t } = useTranslation('rent');
  const navigation = useNavigation();
  const issueDocument = useIssueDocument();
  const sendDocument = useSendDocument();
  const documentId = useSelector((state) => selectLiveReceipt(state, period.id)?.id);
  const isUnsent = useSelector((state) => selectReceiptState(state, period) === 'unsent');

  if (period.status !== 'paid') {
    return (
      <FooterActions hint={t('detail.receiptHint')}>
        <Button disabled label={t('actions.generateReceipt')} />
        <Button label={t('actions.addPayment')} onPress={onAddPayment} />
      </FooterActions>
    );
  }
  if (!documentId) {
    return (
      <Button
        label={t('actions.generateReceipt')}
        onPress={() => issueDocument('receipt', period.id)}
      />
    );
  }
  return (
    <FooterActions>
      <Button
        variant={isUnsent ? 'secondary' : 'primary'}
        label={t('actions.previewPdf')}
        onPress={() => navigation.navigate('DocumentViewer', { documentId })}
      />
      {isUnsent && (
        <Button
          icon="send"
          label={t('actions.sendReceipt')}
          onPress={() => sendDocument({ documentId })}
        />
      )}
    </FooterActions>
  );
}
