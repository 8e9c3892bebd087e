import { calculateAverageCost, type Purchase } from '@tonkla/domain/calculators';
import { formatBaht, formatExact } from '@tonkla/domain/numberFormat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import AmountHero from '@/components/ui/AmountHero';
import Button from '@/components/ui/Button';
import Grid from '@/components/ui/Grid';
import HeroPill from '@/components/ui/HeroPill';
import NumberField, { parseFieldNumber } from '@/components/ui/NumberField';
import Section from '@/components/ui/Section';

interface PurchaseDraft {
  id: number;
  quantityText: string;
  priceText: string;
}

function createDraft(id: number): PurchaseDraft {
  return { id, quantityText: '', priceText: '' };
}

/** Ignores blank drafts. Returns none if any other is incomplete, since a partial average would look right. */
function parseDrafts(drafts: PurchaseDraft[]): Purchase[] {
  const purchases: Purchase[] = [];
  for (const { quantityText, priceText } of drafts) {
    if (`${quantityText}${priceText}`.trim() === '') continue;
    const [quantity, price] = [parseFieldNumber(quantityText), parseFieldNumber(priceText)];
    if (!quantity || !price) return [];
    purchases.push({ quantity, price });
  }
  return purchases;
}

export default function AverageCostCalculator() {
  const { t } = useTranslation();
  const [drafts, setDrafts] = useState([createDraft(1), createDraft(2)]);
  const purchases = parseDrafts(drafts);
  const result = purchases.length > 0 ? calculateAverageCost(purchases) : undefined;

  function updateDraft(id: number, update: Partial<PurchaseDraft>): void {
    setDrafts(drafts.map((draft) => (draft.id === id ? { ...draft, ...update } : draft)));
  }

  return (
    <>
      <AmountHero label={t('tools.costPerShare')} amount={formatBaht(result?.averageCost)}>
        <HeroPill
          label={
            result
              ? t('tools.purchaseTotals', {
                  quantity: formatExact(result.totalQuantity),
                  cost: formatBaht(result.totalCost),
                })
              : t('tools.fillAllFields')
          }
        />
      </AmountHero>
      {drafts.map(({ id, quantityText, priceText }, index) => (
        <Section
          key={id}
          title={t('tools.purchase', { position: index + 1 })}
          actionLabel={t('common.remove')}
          onAction={drafts.length > 1 ? () => setDrafts(drafts.filter((draft) => draft.id !== id)) : undefined}
        >
          <Grid>
            <NumberField
              label={t('tools.shareCount')}
              value={quantityText}
              onChangeText={(text) => updateDraft(id, { quantityText: text })}
            />
            <NumberField
              label={t('tools.sharePrice')}
              unit={t('units.baht')}
              value={priceText}
              onChangeText={(text) => updateDraft(id, { priceText: text })}
            />
          </Grid>
        </Section>
      ))}
      <Button
        variant="secondary"
        icon="plus"
        label={t('tools.addPurchase')}
        onPress={() => setDrafts([...drafts, createDraft((drafts.at(-1)?.id ?? 0) + 1)])}
      />
    </>
  );
}
