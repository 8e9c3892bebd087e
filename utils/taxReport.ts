import type { CalendarDate } from '@tonkla/domain/bangkokTime';
import { formatDate, formatYear } from '@tonkla/domain/dateFormat';
import { roundDecimal } from '@tonkla/domain/decimal';
import { TAX_RULES, type DividendTaxSummary } from '@tonkla/domain/dividendTax';
import type { Language } from '@tonkla/domain/language';
import { formatAmount, MISSING_FIGURE } from '@tonkla/domain/numberFormat';
import { PALETTES } from '@tonkla/domain/palette';
import type Big from 'big.js';
import escapeHtml from 'escape-html';
import type { TFunction } from 'i18next';
import { unparse } from 'papaparse';

/** Without it, Excel reads a CSV file in the system's legacy encoding and garbles Thai. */
const BYTE_ORDER_MARK = '\uFEFF';

interface CellFormats {
  formatFigure(figure: Big | number): string;
  formatPayDate(date: CalendarDate): string;
}

/** For totals that include a payment with an unknown rate. `taxCredit` is what their other payments earned. */
export function describeUnknownRate(taxCredit: Big, t: TFunction): string {
  return t(taxCredit.gt(0) ? 'tax.partlyUnknownRate' : 'tax.unknownRate');
}

/** Returns the header, one row per security, and the total. */
function buildSecurityTable(summary: DividendTaxSummary, t: TFunction, { formatFigure }: CellFormats): string[][] {
  const header = [t('tax.security'), t('tax.gross'), t('tax.withheld'), t('tax.credit'), t('tax.remark')];
  const rows = [...summary.securities, { ...summary.total, symbol: t('tax.total') }].map((totals) => [
    totals.symbol,
    ...[totals.gross, totals.taxWithheld, totals.taxCredit].map(formatFigure),
    totals.hasUnknownRate ? describeUnknownRate(totals.taxCredit, t) : '',
  ]);
  return [header, ...rows];
}

/** Returns the header and one row per payment, to check against the withholding certificates. */
function buildPaymentTable(summary: DividendTaxSummary, t: TFunction, formats: CellFormats): string[][] {
  const header = [
    t('tax.security'),
    t('tax.gross'),
    t('tax.withheld'),
    t('tax.credit'),
    t('tax.corporateRate'),
    t('calendar.payDate'),
  ];
  const rows = summary.payments.map(({ symbol, gross, taxWithheld, taxCredit, corporateTaxRate, payDate }) => [
    symbol,
    ...[gross, taxWithheld, taxCredit].map(formats.formatFigure),
    corporateTaxRate === null ? MISSING_FIGURE : `${corporateTaxRate}%`,
    formats.formatPayDate(payDate),
  ]);
  return [header, ...rows];
}

export function buildTaxCsv(summary: DividendTaxSummary, t: TFunction): string {
  const formats: CellFormats = { formatFigure: (figure) => roundDecimal(figure, 2).toFixed(2), formatPayDate: String };
  const rows = [...buildSecurityTable(summary, t, formats), [], ...buildPaymentTable(summary, t, formats)];
  return BYTE_ORDER_MARK + unparse(rows, { escapeFormulae: true });
}

function renderTableRows(rows: string[][]): string {
  return rows.map((cells) => `<tr>${cells.map((cell) => `<td>${escapeHtml(cell)}</td>`).join('')}</tr>`).join('\n');
}

export function buildTaxHtml(
  summary: DividendTaxSummary,
  memberName: string,
  language: Language,
  t: TFunction,
): string {
  const { text, border, accentTint } = PALETTES.light;
  const title = escapeHtml(t('tax.reportTitle', { year: formatYear(summary.year, language) }));
  const formats: CellFormats = { formatFigure: formatAmount, formatPayDate: (date) => formatDate(date, language) };

  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<title>${title}</title>
<style>
  body { margin: 32px; color: ${text}; font: 13px/1.6 sans-serif; }
  table { width: 100%; border-collapse: collapse; }
  td { padding: 6px 8px; border-bottom: 1px solid ${border}; text-align: right; }
  td:first-child, td:last-child { text-align: left; }
  tr:first-child, .totalled tr:last-child { background: ${accentTint}; font-weight: bold; }
</style>
<h1>${title}</h1>
<p>${escapeHtml(memberName)}</p>
<h2>${escapeHtml(t('tax.bySecurity'))}</h2>
<table class="totalled">${renderTableRows(buildSecurityTable(summary, t, formats))}</table>
<h2>${escapeHtml(t('tax.byPayment'))}</h2>
<table>${renderTableRows(buildPaymentTable(summary, t, formats))}</table>
<p>${escapeHtml(t('tax.disclaimer', { year: formatYear(TAX_RULES.year, language) }))}</p>
</html>`;
}
