import type { Language } from '@tonkla/domain/language';
import type { BenefitPayment, HolderRegistration } from '@tonkla/domain/schemas/holder';
import Big from 'big.js';

import type { Database } from '../../db/connection';
import { localizeColumn } from '../../db/json';
import { toNullableNumber } from '../../db/numeric';
import { ApiError } from '../../http/apiError';
import { serviceMessages } from '../../locales/services';

/** Proof that a user may use the holder services. */
interface Holder {
  userId: string;
  /** Null if the back office does not know the user, who then has no records. */
  memberId: string | null;
}

/** Resolves to undefined if the back office has closed the holder services to the user. */
export async function findHolder(db: Database, userId: string): Promise<Holder | undefined> {
  const member = await db
    .selectFrom('users')
    .innerJoin('members', 'members.email', 'users.email')
    .select(['memberId', 'holderServicesEnabled'])
    .where('id', '=', userId)
    .executeTakeFirst();
  if (!member) return { userId, memberId: null };
  return member.holderServicesEnabled ? { userId, memberId: member.memberId } : undefined;
}

export async function requireHolder(db: Database, userId: string): Promise<Holder> {
  const holder = await findHolder(db, userId);
  if (!holder) throw new ApiError(403, 'holder_service_unavailable', serviceMessages.holderServiceUnavailable);
  return holder;
}

export async function listHolderRegistrations(
  db: Database,
  { memberId }: Holder,
  language: Language,
): Promise<HolderRegistration[]> {
  const rows = await db
    .selectFrom('holderRegistrations')
    .leftJoin('securities', 'securities.symbol', 'holderRegistrations.symbol')
    .select(['id', 'holderRegistrations.symbol', 'units', 'holderNumber', 'registeredOn', 'nameTh', 'nameEn'])
    .where('memberId', '=', memberId)
    .where('units', '>', '0')
    .orderBy('holderRegistrations.symbol')
    .execute();
  return rows.map(({ nameTh, nameEn, ...row }) => ({
    ...row,
    name: localizeColumn({ th: nameTh, en: nameEn }, language) || row.symbol,
    units: Number(row.units),
  }));
}

/** Lists payments, newest first. */
export async function listPayments(db: Database, { userId, memberId }: Holder): Promise<BenefitPayment[]> {
  const rows = await db
    .selectFrom('benefitPayments')
    .select(['id', 'source', 'symbol', 'type', 'payDate', 'gross', 'taxWithheld', 'corporateTaxRate'])
    .where('memberId', '=', memberId)
    .orderBy('payDate', 'desc')
    .orderBy('symbol')
    .execute();
  return rows.map((row) => ({
    ...row,
    userId,
    gross: Number(row.gross),
    taxWithheld: Number(row.taxWithheld),
    net: new Big(row.gross).minus(row.taxWithheld).toNumber(),
    corporateTaxRate: toNullableNumber(row.corporateTaxRate),
  }));
}
