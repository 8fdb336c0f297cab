import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TONES } from '../theme/tones';
import { Icon } from './Icon';
import { Text } from './Text';

export function Chip({ tone = 'neutral', icon, label, className = '' }) {
  const { color, background } = TONES[tone];
  return (
    <View
      className={`flex-row items-center gap-1 rounded-full py-[3px] pl-2 pr-2.5 ${background} ${className}`}
    >
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="caption" weight="semibold" color={color} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </View>
  );
}

const RENT_STATUS_CHIPS = {
  due: { tone: 'due', icon: 'clock-outline' },
  partial: { tone: 'partial', icon: 'circle-half-full' },
  paid: { tone: 'paid', icon: 'check-circle' },
  late: { tone: 'late', icon: 'alert-circle' },
  upcoming: { tone: 'neutral', icon: 'calendar-clock-outline' },
};

export function RentStatusChip({ status }) {
  const { t } = useTranslation();
  return <Chip {...RENT_STATUS_CHIPS[status]} label={t(`rentStatus.${status}`)} />;
}
