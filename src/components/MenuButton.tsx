import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useAction } from '@/hooks/useAction';
import { type Choice, showChoice } from '@/stores/dialogStore';

import { IconButton } from './IconButton';

export interface MenuItem extends Omit<Choice<unknown>, 'value'> {
  onSelect(): Promise<unknown> | void;
}

/** A header's ⋯ button. It shows the error of an item that fails. */
export function MenuButton({ title, items }: { title: string; items: MenuItem[] }) {
  const { t } = useTranslation();
  const openMenu = useAction(async () => {
    Keyboard.dismiss();
    const choices = items.map((item, index) => ({ ...item, value: index }));
    const chosenIndex = await showChoice({ title, choices });
    if (chosenIndex !== null) await items[chosenIndex]?.onSelect();
  });
  return (
    <IconButton
      icon="ellipsis-horizontal"
      label={t('common.moreActions')}
      variant="header"
      onPress={openMenu.run}
    />
  );
}
