import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Touchable } from '@/components/Touchable';
import { createStyles, radius, sizes } from '@/theme';

import { useToolsState } from '../toolsStore';
import type { SliderModel } from './sliderModel';
import { useStepSlider } from './useStepSlider';

export function StepButtons({ model }: { model: SliderModel }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const stepSlider = useStepSlider(model);
  const activeScale = useToolsState((state) => state.activeScale);
  return (
    <Row gap="sm">
      <Touchable
        aria-label={t(`tools.slider.decrease.${activeScale}`)}
        onPress={() => stepSlider(-1)}
        style={styles.button}
      >
        <Icon name="remove" size={26} color="primary" />
      </Touchable>
      <Touchable
        aria-label={t(`tools.slider.increase.${activeScale}`)}
        onPress={() => stepSlider(1)}
        style={styles.button}
      >
        <Icon name="add" size={26} color="primary" />
      </Touchable>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    flex: 1,
    minHeight: sizes.primaryAction,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.primaryTint,
  },
}));
