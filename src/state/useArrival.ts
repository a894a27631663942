import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

/**
 * Hands a link's parameter to a tab once, then takes it off the route. A tab outlives its visits,
 * so a parameter left there would apply to all later ones.
 */
export function useArrival(name: string, onArrive: (value: string) => void, isReady = true): void {
  const value = useLocalSearchParams()[name];
  const navigation = useNavigation<{ setParams(params: Record<string, undefined>): void }>();
  const arrive = useEffectEvent(onArrive);
  useEffect(() => {
    if (!isReady || typeof value !== 'string') return;
    arrive(value);
    navigation.setParams({ [name]: undefined });
  }, [name, value, navigation, isReady]);
}
