import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Card, Icon, Text, WrappingPairs } from '../../../components';
import { MAIN_METER_KINDS } from '../../../domain/inspections/readings';
import { useFormatters } from '../../../hooks/useFormatters';
import { ICON_BY_METER_KIND } from '../appearance';

function Tile({ icon, label, value, caption, onPress }) {
  const { t } = useTranslation('inspections');
  const text = value ?? t('meters.enter');
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${text}`}
      className="grow basis-auto items-center gap-0.5 rounded-control px-1 py-3 active:bg-inset"
      onPress={onPress}
    >
      <Icon name={icon} color="accent" />
      <Text variant="row" weight="bold" color={value === null ? 'accent' : 'text'}>
        {text}
      </Text>
      <Text variant="caption" weight="regular" color="muted">
        {caption}
      </Text>
    </Pressable>
  );
}

/** `onOpen` receives the kind of meter that was pressed, or `keys`. */
export function MetersCard({ meters, keysCount, onOpen }) {
  const { t } = useTranslation('inspections');
  const { formatNumber } = useFormatters();
  return (
    <Card padded={false} className="px-2 py-0.5">
      <WrappingPairs>
        {MAIN_METER_KINDS.map((kind) => (
          <Tile
            key={kind}
            icon={ICON_BY_METER_KIND[kind]}
            label={t(`meters.kinds.${kind}`)}
            value={typeof meters[kind] === 'number' ? formatNumber(meters[kind]) : null}
            caption={t(`meters.captions.${kind}`)}
            onPress={() => onOpen(kind)}
          />
        ))}
        <Tile
          icon="key-outline"
          label={t('keys.title')}
          value={keysCount === 0 ? null : formatNumber(keysCount)}
          caption={t('keys.caption', { count: keysCount === 1 ? 1 : 2 })}
          onPress={() => onOpen('keys')}
        />
      </WrappingPairs>
    </Card>
  );
}
