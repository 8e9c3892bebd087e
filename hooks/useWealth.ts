import type { IncomeEntry } from '@tonkla/domain/schemas/holder';
import type { Portfolio, WealthConsent } from '@tonkla/domain/schemas/wealth';

import { fetchIncome } from '@/api/holder';
import type { HttpClient } from '@/api/httpClient';
import { fetchPortfolio, fetchWealthConsent, saveWealthConsent } from '@/api/wealth';

import { useAction, type Action } from './useAction';
import { useCacheEraser, useCacheWriter } from './useCacheWriter';
import { useMemberResource, type Resource } from './useResource';

const PORTFOLIO_KEY = ['portfolio'];
const INCOME_KEY = ['income'];

/** A resource that uses holdings. Without consent its data is null, and so becomes that of `siblingKey`. */
function useConsentedResource<Data>(
  key: string[],
  siblingKey: string[],
  fetchConsentedData: (http: HttpClient) => Promise<Data>,
): Resource<Data | null> {
  const writeCache = useCacheWriter();
  return useMemberResource({
    key,
    async fetchData(http) {
      if ((await fetchWealthConsent(http)).granted) return fetchConsentedData(http);
      await writeCache(siblingKey, null);
      return null;
    },
  });
}

export function usePortfolio(): Resource<Portfolio | null> {
  return useConsentedResource(PORTFOLIO_KEY, INCOME_KEY, fetchPortfolio);
}

export function useIncome(): Resource<IncomeEntry[] | null> {
  return useConsentedResource(INCOME_KEY, PORTFOLIO_KEY, fetchIncome);
}

export function useChangeConsent(): Action<boolean, WealthConsent> {
  const writeCache = useCacheWriter();
  const eraseCache = useCacheEraser();
  return useAction({
    send: saveWealthConsent,
    invalidates: [PORTFOLIO_KEY, INCOME_KEY],
    async onSuccess({ granted }) {
      // A cached null would show the consent screen again if the refresh failed.
      if (granted) await Promise.all([eraseCache(PORTFOLIO_KEY), eraseCache(INCOME_KEY)]);
      else await Promise.all([writeCache(PORTFOLIO_KEY, null), writeCache(INCOME_KEY, null)]);
    },
  });
}
