import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../components';

/** Returns the builder of the menu actions that rooms and items share. */
export function useListActions(nameSheet) {
  const { t } = useTranslation('inspections');
  const confirm = useConfirm();

  return function buildListActions({ list, element, isFull, isRemovable, ...handlers }) {
    const { name } = element;

    async function confirmRemoval() {
      const isConfirmed = await confirm({
        title: t('menu.removeTitle', { name }),
        message: t('menu.removeMessage'),
        confirmLabel: t('menu.remove'),
        destructive: true,
      });
      if (isConfirmed) handlers.onRemove();
    }

    return [
      {
        label: t('menu.rename'),
        icon: 'pencil-outline',
        onPress: () => nameSheet.open({ title: t('menu.rename'), name, onSave: handlers.onRename }),
      },
      element !== list[0] && {
        label: t('menu.moveUp'),
        icon: 'arrow-up',
        onPress: () => handlers.onMove(-1),
      },
      element !== list.at(-1) && {
        label: t('menu.moveDown'),
        icon: 'arrow-down',
        onPress: () => handlers.onMove(1),
      },
      {
        label: t('menu.duplicate'),
        icon: 'content-copy',
        disabled: isFull,
        description: isFull ? t('menu.full') : undefined,
        onPress: handlers.onDuplicate,
      },
      {
        label: t('menu.remove'),
        icon: 'trash-can-outline',
        destructive: true,
        disabled: !isRemovable,
        description: isRemovable ? undefined : t('menu.inEntryReport'),
        onPress: confirmRemoval,
      },
    ];
  };
}
