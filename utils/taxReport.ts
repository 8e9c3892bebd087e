import { formatYear } from '@tonkla/domain/dateFormat';
import { TAX_RULES, type DividendTaxSummary } from '@tonkla/domain/dividendTax';
import type { Language } from '@tonkla/domain/language';
import { formatAmount } from '@tonkla/domain/numberFormat';
import { PALETTES } from '@tonkla/domain/palette';
import type Big from 'big.js';
import escapeHtml from 'escape-html';
import type { TFunction } from 'i18next';
import { unparse } from 'papaparse';

/** Without it, Excel reads a CSV file in the system's legacy encoding and garbles Thai. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Returns the header, one row per security, and the total. */
function buildTable(summary: DividendTaxSummary, t: TFunction, formatFigure: (figure: Big) => string): string[][] {
  const header = [t('tax.security'), t('tax.gross'), t('tax.withheld'), t('tax.credit'), t('tax.remark')];
  const rows = [...summary.securities, { ...summary.total, symbol: t('tax.total') }].map((totals) => [
    totals.symbol,
    ...[totals.gross, totals.taxWithheld, totals.taxCredit].map(formatFigure),
    totals.hasUnknownRate ? t('tax.unknownRate') : '',
  ]);
  return [header, ...rows];
}

export function buildTaxCsv(summary: DividendTaxSummary, t: TFunction): string {
  return (
    BYTE_ORDER_MARK +
    unparse(
      buildTable(summary, t, (figure) => figure.toFixed(2)),
      { escapeFormulae: true },
    )
  );
}

export function buildTaxHtml(summary: DividendTaxSummary, language: Language, t: TFunction): string {
  const { text, border, accentTint } = PALETTES.light;
  const title = escapeHtml(t('tax.reportTitle', { year: formatYear(summary.year, language) }));
  const tableRows = buildTable(summary, t, formatAmount).map(
    (cells) => `<tr>${cells.map((cell) => `<td>${escapeHtml(cell)}</td>`).join('')}</tr>`,
  );

  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<title>${title}</title>
<style>
  body { margin: 32px; color: ${text}; font: 13px/1.6 sans-serif; }
  table { width: 100%; border-collapse: collapse; }
  td { padding: 6px 8px; border-bottom: 1px solid ${border}; text-align: right; }
  td:first-child, td:last-child { text-align: left; }
  tr:first-child, tr:last-child { background: ${accentTint}; font-weight: bold; }
</style>
<h1>${title}</h1>
<table>${tableRows.join('\n')}</table>
<p>${escapeHtml(t('tax.disclaimer', { year: formatYear(TAX_RULES.year, language) }))}</p>
</html>`;
}
