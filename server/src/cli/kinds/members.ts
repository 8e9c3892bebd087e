import { HolderRegistrationRecordSchema, PaymentRecordSchema } from '@tonkla/domain/schemas/holder';
import { MemberRecordSchema } from '@tonkla/domain/schemas/member';
import { HoldingRecordSchema } from '@tonkla/domain/schemas/wealth';

import { PAYMENT_DATE_ALIASES, SYMBOL_COLUMN, type ImportKind } from './importKind';
import type { Column, Columns } from '../table/columns';

const MEMBER_ID_COLUMN: Column = {
  type: 'text',
  required: true,
  aliases: ['member', 'member no', 'รหัสสมาชิก', 'เลขสมาชิก'],
};
const UNITS_COLUMN: Column = {
  type: 'number',
  required: true,
  aliases: ['quantity', 'qty', 'shares', 'จำนวน', 'จำนวนหน่วย', 'จำนวนหุ้น'],
};
const SOURCE_COLUMN: Column = { type: 'text', aliases: ['แหล่งข้อมูล', 'แหล่งที่มา'] };
const MEMBER_RECORD_COLUMNS: Columns = { id: { type: 'text' }, memberId: MEMBER_ID_COLUMN, symbol: SYMBOL_COLUMN };

export const membersKind: ImportKind = {
  schema: MemberRecordSchema,
  columns: {
    memberId: MEMBER_ID_COLUMN,
    email: { type: 'text', required: true, aliases: ['email address', 'อีเมล', 'อีเมล์'] },
    name: { type: 'text', aliases: ['full name', 'ชื่อ-นามสกุล', 'ชื่อ-สกุล', 'ชื่อ'] },
    displayName: { type: 'text', aliases: ['ชื่อที่แสดง'] },
    phone: { type: 'text', aliases: ['tel', 'mobile', 'phone number', 'โทรศัพท์', 'เบอร์โทร', 'เบอร์โทรศัพท์'] },
    holderServicesEnabled: { type: 'boolean', aliases: ['holder services', 'บริการผู้ถือหลักทรัพย์'] },
  },
};

export const holdingsKind: ImportKind = {
  schema: HoldingRecordSchema,
  columns: {
    ...MEMBER_RECORD_COLUMNS,
    name: { type: 'localizedText', aliases: ['ชื่อ', 'ชื่อหลักทรัพย์'] },
    assetClass: {
      type: 'text',
      required: true,
      aliases: ['class', 'type', 'ประเภทสินทรัพย์', 'ประเภท'],
      choices: {
        equity: ['stock', 'share', 'หุ้น', 'หุ้นสามัญ'],
        bond: ['พันธบัตร'],
        debenture: ['หุ้นกู้'],
        taxFund: ['tax-benefit fund', 'fund', 'กองทุนลดหย่อนภาษี'],
      },
    },
    units: UNITS_COLUMN,
    marketValue: { type: 'number', required: true, aliases: ['value', 'มูลค่า', 'มูลค่าตลาด'] },
    source: { ...SOURCE_COLUMN, required: true },
    asOf: { type: 'instant', required: true, aliases: ['date', 'ข้อมูล ณ วันที่', 'ณ วันที่', 'วันที่'] },
  },
};

export const paymentsKind: ImportKind = {
  schema: PaymentRecordSchema,
  columns: {
    ...MEMBER_RECORD_COLUMNS,
    source: SOURCE_COLUMN,
    type: {
      type: 'text',
      required: true,
      aliases: ['ประเภท'],
      choices: { dividend: ['เงินปันผล'], interest: ['ดอกเบี้ย'] },
    },
    payDate: { type: 'date', required: true, aliases: [...PAYMENT_DATE_ALIASES, 'date', 'วันที่'] },
    gross: {
      type: 'number',
      required: true,
      aliases: ['gross amount', 'ยอดก่อนหักภาษี', 'จำนวนเงินก่อนหักภาษี', 'เงินได้พึงประเมิน'],
    },
    taxWithheld: { type: 'number', required: true, aliases: ['withholding tax', 'tax', 'ภาษีหัก ณ ที่จ่าย'] },
    net: { type: 'number', aliases: ['net amount', 'ยอดสุทธิ', 'จำนวนเงินสุทธิ', 'สุทธิ'] },
    corporateTaxRate: {
      type: 'number',
      aliases: ['corporate tax rate %', 'corporate rate', 'อัตราภาษีนิติบุคคล', 'อัตราภาษีเงินได้นิติบุคคล'],
    },
  },
};

export const holderRegistrationsKind: ImportKind = {
  schema: HolderRegistrationRecordSchema,
  columns: {
    ...MEMBER_RECORD_COLUMNS,
    units: UNITS_COLUMN,
    holderNumber: { type: 'text', aliases: ['registration number', 'เลขทะเบียนผู้ถือหลักทรัพย์', 'เลขทะเบียนผู้ถือหุ้น'] },
    registeredOn: { type: 'date', aliases: ['registration date', 'date', 'วันที่ลงทะเบียน'] },
  },
};
