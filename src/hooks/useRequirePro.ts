import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { getProfile } from '@/database/profile';
import { isPro, type ProFeature } from '@/domain/proPolicy';

import { useServiceContext } from './useServiceContext';

const paywallCloseListeners: (() => void)[] = [];

/**
 * Returns a function that resolves `true` if the user has Pro, and otherwise opens the paywall
 * and resolves when it closes. The caller then continues with what the user was doing.
 */
export function useRequirePro(): (feature: ProFeature) => Promise<boolean> {
  const navigation = useNavigation();
  const { database } = useServiceContext();
  const checkIsPro = async () => isPro((await getProfile(database)).proSource);

  return async (feature) => {
    if (await checkIsPro()) return true;
    // A second tap while the paywall opens must not continue the action twice.
    if (paywallCloseListeners.length > 0) return false;
    await new Promise<void>((resolve) => {
      paywallCloseListeners.push(resolve);
      navigation.navigate('Paywall', { feature });
    });
    return checkIsPro();
  };
}

/** The paywall screen calls this to resume the action that opened it. */
export function useResumeAfterPaywall(): void {
  useEffect(() => () => paywallCloseListeners.splice(0).forEach((listener) => listener()), []);
}
