import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup, SectionHeader, Text } from '../../components';
import { stepKeyCount } from '../../domain/inspections/edits';
import { MAX_KEY_COUNT } from '../../domain/inspections/limits';
import { getKeyCount, KEY_KINDS } from '../../domain/inspections/readings';
import { joinDetails } from './labels';
import { Stepper } from './Stepper';

const USUAL_KEY_KINDS = ['door', 'building', 'mailbox'];

function EntryKeyCount({ count, entryCount }) {
  const { t } = useTranslation('inspections');
  const isShort = count < entryCount;
  return (
    <Text variant="secondary" color={isShort ? 'late' : 'muted'}>
      {joinDetails([
        `${t('item.atEntry')} ${entryCount}`,
        isShort && t('keys.short', { count: entryCount - count }),
      ])}
    </Text>
  );
}

export function KeysSection({ keys, entryKeys, isExit, editDraft }) {
  const { t } = useTranslation('inspections');
  const [shownKinds, setShownKinds] = useState(() => {
    const usedKinds = [...keys, ...entryKeys].map((key) => key.kind);
    return KEY_KINDS.filter((kind) => USUAL_KEY_KINDS.includes(kind) || usedKinds.includes(kind));
  });

  return (
    <>
      <SectionHeader
        title={t(isExit ? 'keys.returned' : 'keys.handedOver')}
        actionLabel={shownKinds.length < KEY_KINDS.length ? t('keys.more') : undefined}
        onAction={() => setShownKinds(KEY_KINDS)}
      />
      <RowGroup>
        {shownKinds.map((kind) => {
          const label = t(`keys.kinds.${kind}`);
          const count = getKeyCount(keys, kind);
          const entryCount = getKeyCount(entryKeys, kind);
          return (
            <Row
              key={kind}
              title={label}
              subtitle={
                entryCount > 0 ? <EntryKeyCount count={count} entryCount={entryCount} /> : undefined
              }
              action={
                <Stepper
                  label={label}
                  value={count}
                  maximum={MAX_KEY_COUNT}
                  onStep={(step) => editDraft((draft) => stepKeyCount(draft, kind, step))}
                />
              }
            />
          );
        })}
      </RowGroup>
    </>
  );
}
