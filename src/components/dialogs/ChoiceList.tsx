import { Fragment } from 'react';
import { View } from 'react-native';

import type { ChoiceOptions } from '@/stores/dialogStore';

import { Divider } from '../Divider';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';

interface ChoiceListProps extends Pick<ChoiceOptions<unknown>, 'choices' | 'selectedValue'> {
  onChoose(value: unknown): void;
}

export function ChoiceList({ choices, selectedValue, onChoose }: ChoiceListProps) {
  return (
    <View>
      {choices.map((choice, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <ListRow
            title={choice.label}
            titleColor={choice.isDestructive ? 'danger' : 'text'}
            subtitle={choice.description}
            icon={choice.icon}
            tone={choice.isDestructive ? 'danger' : 'primary'}
            trailing={choice.value === selectedValue && <Icon name="checkmark" color="primary" />}
            onPress={() => onChoose(choice.value)}
          />
        </Fragment>
      ))}
    </View>
  );
}
