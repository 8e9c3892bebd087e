import type { Language } from '@tonkla/domain/language';
import { useStore } from 'zustand';

import { useServices } from '@/services/context';
import type { Settings } from '@/store/settings';

const HIDDEN_AMOUNT = '••••••';

export function useSetting<Name extends keyof Settings>(name: Name): [Settings[Name], (value: Settings[Name]) => void] {
  const { settings } = useServices().stores;
  return [useStore(settings, (state) => state[name]), (value) => void settings.setState({ [name]: value })];
}

export function useLanguage(): Language {
  return useSetting('language')[0];
}

/** Every personal amount passes through the returned function, so a hidden one reaches no screen reader either. */
export function useAmountMask(): (amountText: string) => string {
  const [areAmountsHidden] = useSetting('areAmountsHidden');
  return (amountText) => (areAmountsHidden ? HIDDEN_AMOUNT : amountText);
}
