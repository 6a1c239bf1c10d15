import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

/** A list's selection mode, with at most `maxCount` ids. Android's back button ends it. */
export function useSelection(maxCount) {
  const [ids, setIds] = useState(null);
  const isActive = ids !== null;

  useFocusEffect(
    useCallback(() => {
      if (!isActive || Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [isActive]),
  );

  function toggleId(id) {
    setIds((currentIds) =>
      currentIds.includes(id)
        ? currentIds.filter((otherId) => otherId !== id)
        : [...currentIds, id].slice(0, maxCount),
    );
  }

  return {
    isActive,
    ids: ids ?? [],
    setIds,
    toggleId,
    start: () => setIds([]),
    stop: () => setIds(null),
  };
}
