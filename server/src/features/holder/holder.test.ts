import { beforeEach, describe, expect, test } from 'vitest';

import { createSecurities } from '../../../test/marketRecords';
import { getInbox } from '../../../test/pushRecorder';
import { setUpTestServer } from '../../../test/setUpTestServer';

const server = setUpTestServer();
const BANK_REQUEST = {
  type: 'bankAccount',
  bankName: 'River Bank',
  accountName: 'Malee',
  accountNumber: '123-4-56789-0',
};
let member;

beforeEach(async () => {
  member = await server.signInMember();
});

describe('payments', () => {
  const putPayment = (overrides) =>
    server.office.put('/office/payments', [
      {
        memberId: member.user.memberId,
        symbol: 'AAA',
        type: 'dividend',
        payDate: '2026-04-20',
        gross: 100.1,
        taxWithheld: 10.01,
        ...overrides,
      },
    ]);
  const getPayments = async () => (await member.get('/me/holder/payments')).body;

  test('the net amount is exact', async () => {
    await putPayment();
    expect(await getPayments()).toMatchObject([{ net: 90.09 }]);
  });

  test('a corrected payment without an id is not doubled', async () => {
    await putPayment();
    await putPayment({ gross: 200 });
    expect(await getPayments()).toMatchObject([{ gross: 200 }]);
  });

  test.each([{ net: 95 }, { corporateTaxRate: 0.2 }, { payDate: '2053-04-25' }])('%j is refused', async (overrides) => {
    expect((await putPayment(overrides)).status).toBe(422);
  });

  test('a payment corrected to another source is not doubled', async () => {
    await putPayment({ id: 'P8', source: 'Broker' });
    await putPayment({ id: 'P8', source: 'Depository' });
    expect(await getPayments()).toMatchObject([{ source: 'Depository' }]);
  });

  test('a payment corrected to another member moves, with a warning', async () => {
    await putPayment({ id: 'P9' });
    const { body } = await putPayment({ id: 'P9', memberId: (await server.signInMember()).user.memberId });
    expect(await getPayments()).toEqual([]);
    expect(body.warnings).toEqual([expect.stringContaining('P9')]);
  });

  test('a payment can be withdrawn by its id', async () => {
    await putPayment();
    await server.office.delete(`/office/payments/${encodeURIComponent((await getPayments())[0].id)}`);
    expect(await getPayments()).toEqual([]);
  });
});

test.each([
  ['R1', 0],
  [undefined, 1],
])('a registration with the id %s, sent again for another member, leaves the first %s', async (id, expectedCount) => {
  for (const { user } of [member, await server.signInMember()]) {
    await server.putRecords('holder-registrations', [{ id, memberId: user.memberId, symbol: 'AAA', units: 100 }]);
  }
  expect((await member.get('/me/holder/registrations')).body).toHaveLength(expectedCount);
});

test.each(['/me/holder/registrations', '/me/holder/payments', '/me/holder/requests', '/me/income'])(
  '%s is a 403 when the holder services are closed',
  async (url) => {
    const closedMember = await server.signInMember({ holderServicesEnabled: false });
    expect(await closedMember.get(url)).toMatchObject({
      status: 403,
      body: { message: 'Service unavailable for this account' },
    });
  },
);

describe('requests', () => {
  test('an account number is stored as digits', async () => {
    expect((await member.post('/me/holder/requests', BANK_REQUEST)).body.details.accountNumber).toBe('1234567890');
  });

  test('a request sent twice is stored once', async () => {
    await member.post('/me/holder/requests', BANK_REQUEST);
    await member.post('/me/holder/requests', BANK_REQUEST);
    expect((await member.get('/me/holder/requests')).body).toHaveLength(1);
  });

  test('the back office still lists a request that is in progress', async () => {
    const { reference } = (await member.post('/me/holder/requests', BANK_REQUEST)).body;
    await server.office.put(`/office/tickets/${reference}/reply`, { reply: 'Checking', status: 'inProgress' });
    expect((await server.office.get('/office/tickets')).body).toContainEqual(expect.objectContaining({ reference }));
  });

  test('the receipt mail holds no account number', async () => {
    const { body } = await member.post('/me/holder/requests', BANK_REQUEST);
    await server.runJobs();
    const receipt = server.mailbox.find((mail) => mail.to === member.user.email);
    expect(receipt.text).toContain(body.reference);
    expect(receipt.text).not.toContain('1234567890');
  });

  test('a reply sent twice is shown, and notified once', async () => {
    const { body } = await member.post('/me/holder/requests', BANK_REQUEST);
    await server.office.put(`/office/tickets/${body.reference}/reply`, { reply: 'Updated' });
    server.clock.advanceMinutes(1);
    await server.office.put(`/office/tickets/${body.reference}/reply`, { reply: 'Updated' });
    expect((await member.get('/me/holder/requests')).body).toMatchObject([{ status: 'completed', reply: 'Updated' }]);
    expect(await getInbox(member)).toHaveLength(1);
  });

  test('a support message is mailed back as text', async () => {
    await member.post('/me/support', { subject: 'Help\r\nBcc: other@example.com', message: '<b>ช่วยด้วย</b>' });
    await server.runJobs();
    expect(server.mailbox.filter((mail) => mail.text.includes('<b>ช่วยด้วย</b>'))).toMatchObject([
      { to: member.user.email },
    ]);
  });
});

describe('income', () => {
  test('needs the wealth consent', async () => {
    expect((await member.get('/me/income')).body.code).toBe('consent_required');
  });

  describe('with a dividend that went ex on 10 August', () => {
    const putUnits = (date, units) =>
      server.putRecords('holdings', [
        {
          memberId: member.user.memberId,
          symbol: 'AAA',
          assetClass: 'equity',
          units,
          marketValue: 1,
          source: 'Depository',
          asOf: `${date}T17:00:00+07:00`,
        },
      ]);
    const getIncome = async () => (await member.get('/me/income')).body;

    beforeEach(async () => {
      await member.put('/me/wealth-consent', { granted: true });
      await server.putRecords('securities', createSecurities('AAA'));
      await server.putRecords('actions', [{ symbol: 'AAA', type: 'XD', exDate: '2026-08-10', amountPerShare: 0.5 }]);
      await putUnits('2026-08-07', 1000);
    });

    test('it is estimated on the holdings', async () => {
      expect(await getIncome()).toMatchObject([{ status: 'estimate', net: 450, lastDayToBuy: '2026-08-07' }]);
    });

    test.each([0, 5000])('a later snapshot of %s units does not change the estimate', async (units) => {
      await putUnits('2026-08-11', units);
      expect(await getIncome()).toMatchObject([{ net: 450 }]);
    });

    test('a correction of the earlier snapshot changes the estimate', async () => {
      await putUnits('2026-08-07', 2000);
      expect(await getIncome()).toMatchObject([{ net: 900 }]);
    });
  });
});
