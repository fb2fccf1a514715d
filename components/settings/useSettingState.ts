import { usePlannerActions, useSetting } from '@/hooks/usePlanner';
import type { Settings } from '@/types/settings.types';

/** Returns a setting and a function that stores a new value for it. */
export function useSettingState<Key extends keyof Settings>(
  key: Key,
): [Settings[Key], (value: Settings[Key]) => void] {
  const { commitChanges, getPlannerData } = usePlannerActions();

  function setValue(value: Settings[Key]): void {
    if (value !== getPlannerData().settings[key]) commitChanges({ settings: { [key]: value } });
  }

  return [useSetting(key), setValue];
}
