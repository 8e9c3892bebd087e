import type { DividendTaxSummary } from '@tonkla/domain/dividendTax';
import { useTranslation } from 'react-i18next';

import Button from '@/components/ui/Button';
import Grid from '@/components/ui/Grid';
import { useUser } from '@/hooks/useAccount';
import { useLanguage } from '@/hooks/useSettings';
import { useSharing } from '@/hooks/useSharing';
import { useServices } from '@/services/context';
import { buildTaxCsv, buildTaxHtml } from '@/utils/taxReport';

interface TaxExportButtonsProps {
  summary: DividendTaxSummary;
}

export default function TaxExportButtons({ summary }: TaxExportButtonsProps) {
  const { t } = useTranslation();
  const { showError } = useServices();
  const sharing = useSharing();
  const language = useLanguage();
  const memberName = useUser().data?.name ?? '';
  const fileName = `tonkla-dividend-tax-${summary.year}`;
  const exportPdf = (): Promise<void> =>
    sharing.sharePdf(`${fileName}.pdf`, buildTaxHtml(summary, memberName, language, t)).catch(showError);
  const exportCsv = (): Promise<void> =>
    sharing.shareTextFile(`${fileName}.csv`, 'text/csv', buildTaxCsv(summary, t)).catch(showError);
  return (
    <Grid isSizedByContent>
      <Button isCompact variant="secondary" icon="download" label={t('tax.exportPdf')} onPress={exportPdf} />
      <Button isCompact variant="secondary" icon="download" label={t('tax.exportCsv')} onPress={exportCsv} />
    </Grid>
  );
}
