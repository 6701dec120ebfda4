import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useShowSnackbar } from '../../components/SnackbarHost';
import { MAX_QUANTITY } from '../../config/limits';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useLanguage } from '../../hooks/useLanguage';
import { getFormatters } from '../../i18n/formatters';
import { describeQuantity } from '../../i18n/inventoryText';
import { createQuantityStepper } from '../../store/inventory/createQuantityStepper';
import { selectGroup } from '../../store/inventory/inventorySelectors';
import { setPackExpiry } from '../../store/inventory/packThunks';

export type QuantityStepHandler = (groupKey: string, delta: 1 | -1) => void;

export function useQuantityStep(): QuantityStepHandler {
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  const stepperRef = useRef(createQuantityStepper());

  // Other screens can change the product, after which + is no longer a correction of the last −.
  useFocusEffect(
    useCallback(() => {
      stepperRef.current = createQuantityStepper();
    }, []),
  );

  return useCallback(
    (groupKey, delta) => {
      const { stepDown, stepUp } = stepperRef.current;
      if (delta < 0) dispatch(stepDown(groupKey));
      const result = delta > 0 ? dispatch(stepUp(groupKey)) : undefined;
      if (result?.kind === 'refused') showSnackbar({ message: t('inventory.maximumReached', { max: MAX_QUANTITY }) });
      if (result?.kind === 'undated') {
        const { change, previousDate } = result;
        showSnackbar({
          message: t('inventory.restockedWithoutDate', { date: getFormatters(language).formatDate(previousDate) }),
          action: { label: t('inventory.keepDate'), onPress: () => dispatch(setPackExpiry([change], previousDate)) },
        });
      }
      const group = dispatch((_dispatch, getState) => selectGroup(getState(), groupKey));
      if (group) AccessibilityInfo.announceForAccessibility(describeQuantity(group.total, group.unit, t));
    },
    [dispatch, language, showSnackbar, t],
  );
}
