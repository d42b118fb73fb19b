import { useStore } from 'zustand';
import type { Settings } from '../services/settings/createSettingsService';
import { useServices } from './useServices';

export function useSetting<Key extends keyof Settings>(
  key: Key,
): Settings[Key] {
  return useStore(useServices().settings.store, settings => settings[key]);
}
