import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Chip, IconButton, SegmentedControl, Text } from '../../../components';
import { CONDITIONS, isItemWorse } from '../../../domain/inspections/conditions';
import { setItemCondition, stepItemQuantity, updateItem } from '../../../domain/inspections/edits';
import { MAX_QUANTITY } from '../../../domain/inspections/limits';
import { TONE_BY_CONDITION } from '../appearance';
import { DraftInput } from '../DraftInput';
import { EditablePhotoStrip } from '../photos/PhotoStrip';
import { Stepper } from '../Stepper';
import { EntryCondition, EntryAttachments } from './EntryState';

/** Every prop but `item` keeps its reference, so an edit renders only the card that it changed. */
export const ItemCard = memo(function ItemCard({
  inspectionId,
  roomId,
  item,
  isImporting,
  editDraft,
  onAddPhoto,
  onOpenMenu,
}) {
  const { t } = useTranslation('inspections');
  const [isCommentOpen, setIsCommentOpen] = useState(false);
  const { name, entry } = item;
  const itemPath = { roomId, itemId: item.id };
  const isMissing = item.condition === 'missing';
  const isWorse = isItemWorse(item);
  const showsComment = isCommentOpen || isWorse || item.comment !== '';
  const showsPhotos = isImporting || isWorse || item.photoUrls.length > 0;

  return (
    <Card className="mb-2.5 gap-2.5 pt-2.5">
      <View className="-mr-3 flex-row items-center">
        <View className="flex-1 pr-1">
          <Text variant="row">{name}</Text>
          {entry && <EntryCondition condition={entry.condition} quantity={entry.quantity} />}
        </View>
        {isMissing && <Chip tone="late" icon="close" label={t('conditions.missing')} />}
        {isWorse && !isMissing && <Chip tone="late" icon="arrow-down" label={t('item.worse')} />}
        {!showsComment && (
          <IconButton
            icon="message-outline"
            label={t('item.addComment', { name })}
            onPress={() => setIsCommentOpen(true)}
          />
        )}
        {!showsPhotos && (
          <IconButton
            icon="camera-outline"
            label={t('photos.addTo', { title: name })}
            onPress={() => onAddPhoto(itemPath)}
          />
        )}
        <IconButton
          icon="dots-vertical"
          label={t('item.more', { name })}
          onPress={() => onOpenMenu(item.id)}
        />
      </View>
      {entry && <EntryAttachments name={name} entry={entry} />}
      <SegmentedControl
        label={name}
        options={CONDITIONS.map((value) => ({
          value,
          label: t(`conditions.${value}`),
          tone: TONE_BY_CONDITION[value],
        }))}
        value={item.checked ? item.condition : null}
        suggestedValue={item.checked ? undefined : item.condition}
        onChange={(condition) => editDraft((draft) => setItemCondition(draft, itemPath, condition))}
      />
      {item.quantity !== null && !isMissing && (
        <View className="flex-row items-center justify-between">
          <Text color="muted">{t('item.quantity')}</Text>
          <Stepper
            label={name}
            value={item.quantity}
            maximum={MAX_QUANTITY}
            onStep={(step) => editDraft((draft) => stepItemQuantity(draft, itemPath, step))}
          />
        </View>
      )}
      {showsComment && (
        <DraftInput
          aria-label={t('item.comment', { name })}
          placeholder={t('item.commentPlaceholder')}
          autoFocus={isCommentOpen}
          savedText={item.comment}
          onSave={(comment) => {
            // Deleting the last character must not remove the focused input.
            setIsCommentOpen(true);
            return editDraft((draft) => updateItem(draft, itemPath, () => ({ comment })));
          }}
        />
      )}
      {showsPhotos && (
        <EditablePhotoStrip
          inspectionId={inspectionId}
          target={itemPath}
          title={name}
          photoUrls={item.photoUrls}
          isImporting={isImporting}
          onAdd={onAddPhoto}
        />
      )}
    </Card>
  );
});
