import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon, IconDisc, Text } from '../../../components';
import { ICON_BY_REPORT_TYPE } from '../appearance';

export function KindChoice({ value, onChange }) {
  const { t } = useTranslation('inspections');
  return (
    <View role="radiogroup" aria-label={t('new.kind')} className="flex-row gap-2.5">
      {['entry', 'exit'].map((kind) => {
        const isSelected = kind === value;
        return (
          <Pressable
            key={kind}
            role="radio"
            aria-checked={isSelected}
            aria-label={t(`shortTypes.${kind}`)}
            className={`flex-1 rounded-card border-2 bg-surface p-3.5 active:opacity-80 ${isSelected ? 'border-brand' : 'border-surface'}`}
            onPress={() => onChange(kind)}
          >
            <View className="mb-2.5 flex-row justify-between">
              <IconDisc icon={ICON_BY_REPORT_TYPE[kind]} />
              <Icon
                name={isSelected ? 'check-circle' : 'circle-outline'}
                color={isSelected ? 'accent' : 'muted'}
              />
            </View>
            <Text variant="row">{t(`shortTypes.${kind}`)}</Text>
            <Text variant="secondary">{t(`new.descriptions.${kind}`)}</Text>
          </Pressable>
        );
      })}
    </View>
  );
}
