import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { Item } from '../types/item';

export function useOpenItem(): (item: Item) => void {
  const navigation = useNavigation();
  return useCallback((item) => navigation.navigate('ItemDetail', { itemId: item.id }), [navigation]);
}
