import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup, SectionHeader } from '../../../components';
import { stepKeyCount } from '../../../domain/inspections/edits';
import { MAX_KEY_COUNT } from '../../../domain/inspections/limits';
import { getKeyCount, KEY_KINDS } from '../../../domain/inspections/readings';
import { Stepper } from '../Stepper';
import { KeyComparison } from './comparisons';

const USUAL_KEY_KINDS = ['door', 'building', 'mailbox'];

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
          return (
            <Row
              key={kind}
              title={label}
              subtitle={<KeyComparison count={count} entryCount={getKeyCount(entryKeys, kind)} />}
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
