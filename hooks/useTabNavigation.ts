import { useNavigation } from '@react-navigation/native';

import type { TabParamList } from '@/types/navigation.types';

/** Returns a function that pops every stacked screen and shows a tab. */
export function useTabNavigation(): (tabName: keyof TabParamList) => void {
  const navigation = useNavigation();
  return (tabName) => navigation.navigate('Tabs', { screen: tabName }, { pop: true });
}
