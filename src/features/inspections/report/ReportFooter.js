import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, RowGroup, SectionHeader, Text } from '../../../components';
import { useFileUri } from '../../../hooks/useFileUri';
import { PhotoStrip } from '../photos/PhotoStrip';
import { useInlineDate } from '../useInlineDate';
import { LabelledText } from './LabelledText';

function SignatureRow({ signature }) {
  const { t } = useTranslation('inspections');
  const formatDate = useInlineDate();
  const uri = useFileUri(signature.signatureUrl);
  const { name, role, representative, signedOn, signedTime } = signature;

  return (
    <View className="flex-row items-center gap-3 py-3">
      <View className="flex-1">
        <Text variant="label">{t(`signature.captions.${role}`, { name })}</Text>
        {representative && (
          <Text variant="secondary">{t('representative.summary', representative)}</Text>
        )}
        <Text variant="secondary">
          {t('report.approvedOn', { date: formatDate(signedOn), time: signedTime })}
        </Text>
      </View>
      {/* The ink is dark in both themes, so it sits on white. */}
      <View className="h-14 w-24 overflow-hidden rounded-[10px] bg-white">
        {uri && (
          <Image
            source={{ uri }}
            accessibilityLabel={t('report.signatureOf', { name })}
            contentFit="contain"
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    </View>
  );
}

/** What follows the rooms: remarks, attached photos and, in a document's snapshot, signatures. */
export function ReportFooter({ content }) {
  const { t } = useTranslation('inspections');
  const formatDate = useInlineDate();
  const { remarks, addenda, photos, format, signatures = [] } = content;

  return (
    <View className="gap-2.5 pt-2.5">
      {(remarks || addenda.length > 0) && (
        <RowGroup>
          {remarks && (
            <LabelledText
              label={t(content.isAddendum ? 'addendum.remarks' : 'details.remarks')}
              text={remarks}
            />
          )}
          {addenda.map((addendum, index) => (
            <LabelledText
              key={index}
              label={t('addendum.dated', { date: formatDate(addendum.date) })}
              text={addendum.remarks}
            />
          ))}
        </RowGroup>
      )}
      {photos.length > 0 && (
        <>
          <SectionHeader title={t(`${format}.photos`)} />
          <Card>
            <PhotoStrip
              title={t(`${format}.photos`)}
              photoUrls={photos.map((photo) => photo.url)}
              size={72}
            />
          </Card>
        </>
      )}
      {signatures.length > 0 && (
        <>
          <SectionHeader title={t('signature.title')} />
          <RowGroup>
            {signatures.map((signature) => (
              <SignatureRow key={signature.signatureUrl} signature={signature} />
            ))}
            <View className="gap-0.5 py-2.5">
              <Text variant="secondary">{t('report.hash')}</Text>
              <Text variant="caption" weight="regular" selectable>
                {content.contentHash.match(/.{1,8}/g).join(' ')}
              </Text>
            </View>
          </RowGroup>
        </>
      )}
    </View>
  );
}
