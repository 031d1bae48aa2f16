import Papa from 'papaparse';
import {
  addTestCorrection,
  addTestEvent,
  buildTerm,
  buildTokyoInstant,
  confirmTestAgreement,
  createTestCase,
} from '../../test/builders';
import { importTestFile } from '../../test/importTestFile';
import {
  createPickedFile,
  createTestPlatform,
} from '../../test/platform/createTestPlatform';
import { AppError } from '../domain/AppError';
import { EXPORT_DIRECTORY } from '../storage/paths';
import { PAGE_SIZE } from '../storage/sql';
import { importAttachment } from './attachments';
import { endCase, renegotiateCase } from './cases';
import { exportCsv } from './exportCsv';
import { openDataStore } from './openDataStore';

let platform;
let dataStore;
let caseId;
let offerId;

beforeEach(async () => {
  platform = createTestPlatform({ now: '2027-01-08T16:05+09:00' });
  dataStore = await openDataStore(platform);
  caseId = (await createTestCase(dataStore)).id;
  offerId = await addTestEvent(dataStore, caseId, {
    amount: '48,500',
    occurredAt: buildTokyoInstant('2026-10-07T08:30'),
  });
});

async function exportTable(table, options) {
  const result = await exportCsv(dataStore, {
    table,
    language: 'en',
    ...options,
  });
  const text = await platform.fileStore.readText(result.path);
  const { data, meta } = Papa.parse(text, {
    header: true,
    skipEmptyLines: true,
  });
  return { ...result, rows: data, meta };
}

describe.each(['cases', 'events', 'terms'])('the %s file', table => {
  it('is named as an internal record', async () => {
    const { path } = await exportTable(table);

    expect(path.split('/').at(-1)).toBe(
      `oriai-${table}-internal-20270108-1605.csv`,
    );
  });

  it('labels each row as an internal record', async () => {
    await confirmTestAgreement(dataStore, caseId);

    const { rows } = await exportTable(table, { language: 'ja' });

    expect(rows).toMatchObject([{ 取扱区分: '社内用', 案件番号: '1' }]);
  });

  it.each(['en', 'ja'])(
    'has a distinct heading for each column in %s',
    async language => {
      const { meta } = await exportTable(table, { language });

      expect(meta.fields).not.toContain('');
      expect(meta.renamedHeaders).toBeNull();
    },
  );
});

describe('cases', () => {
  it.each([
    ['takes no amount', { 'Last offered': '48500' }],
    ['takes the last event date', { 'Last event': '2027-01-08' }],
  ])('%s from an internal check', async (_description, expectedCells) => {
    await addTestEvent(dataStore, caseId, {
      type: 'internalCheck',
      amount: '124',
    });

    const { rows } = await exportTable('cases');

    expect(rows).toMatchObject([expectedCells]);
  });

  it('leaves the figures of a case without events empty', async () => {
    await createTestCase(dataStore);

    const { rows } = await exportTable('cases');

    expect(rows[1]).toMatchObject({
      'Last offered': '',
      'Last event': '',
      'Spoke last': '',
    });
  });

  it('states that a closed case has an agreement', async () => {
    await confirmTestAgreement(dataStore, caseId);
    await endCase(dataStore, {
      caseId,
      action: 'close',
      values: { reason: '' },
    });

    const { rows } = await exportTable('cases');

    expect(rows).toMatchObject([
      { Status: 'Closed with agreement', 'Agreement date': '2027-01-08' },
    ]);
  });

  it('refers to the source of a renegotiation by number', async () => {
    await confirmTestAgreement(dataStore, caseId);
    await renegotiateCase(dataStore, { caseId, language: 'en' });

    const { rows } = await exportTable('cases');

    expect(rows.map(row => row['Renegotiation of case'])).toEqual(['', '1']);
  });
});

describe('events', () => {
  it('distinguishes a missing amount from zero', async () => {
    await addTestEvent(dataStore, caseId, { amount: '' });
    await addTestEvent(dataStore, caseId, { amount: '0' });

    const { rows } = await exportTable('events');

    expect(rows.map(row => row.Amount)).toEqual(['48500', '', '0']);
  });

  it('marks every event before the latest correction as superseded', async () => {
    await addTestCorrection(dataStore, caseId, offerId, { amount: '121' });
    await addTestCorrection(dataStore, caseId, offerId, { amount: '122' });

    const { rows } = await exportTable('events');

    expect(rows).toMatchObject([
      { Validity: 'Superseded', Type: 'Offer', 'Corrects No.': '' },
      { Validity: 'Superseded', Type: 'Offer', 'Corrects No.': '1' },
      { Validity: 'Effective', Type: 'Offer', 'Corrects No.': '1' },
    ]);
  });

  it('marks every event of a void entry', async () => {
    await addTestCorrection(dataStore, caseId, offerId, { isVoid: true });

    const { rows } = await exportTable('events');

    expect(rows.map(row => row.Validity)).toEqual([
      'Entered by mistake',
      'Entered by mistake',
    ]);
  });

  it('lists superseded attachments in their own column', async () => {
    const importFile = name => importTestFile(dataStore, { name });
    const wrongFile = await importFile('wrong.pdf');
    const eventId = await addTestEvent(dataStore, caseId, {
      attachments: [wrongFile],
    });
    await addTestCorrection(dataStore, caseId, eventId, {
      attachments: [await importFile('quote.pdf')],
      supersededAttachmentIds: [wrongFile.id],
    });

    const { rows } = await exportTable('events');

    expect(rows.slice(1)).toMatchObject([
      { Attachments: '', 'Superseded attachments': 'wrong.pdf' },
      { Attachments: 'quote.pdf', 'Superseded attachments': 'wrong.pdf' },
    ]);
  });

  it("lists the original's attachments on the effective row", async () => {
    const pickedFile = createPickedFile(platform, { name: 'quote.pdf' });
    const eventId = await addTestEvent(dataStore, caseId, {
      attachments: [await importAttachment(dataStore, pickedFile)],
    });
    await addTestCorrection(dataStore, caseId, eventId, { amount: '122' });

    const { rows } = await exportTable('events');

    expect(rows.at(-1).Attachments).toBe('quote.pdf');
  });

  it('writes a time in the offset that it was entered with', async () => {
    platform.clock.setUtcOffsetMinutes(-480);

    const { rows } = await exportTable('events');

    expect(rows).toMatchObject([
      { When: '2026-10-07 08:30', 'Time zone': 'UTC+09:00' },
    ]);
  });

  it('keeps a multi-line body that starts like a formula as text', async () => {
    await addTestEvent(dataStore, caseId, { body: '=1+1\n𠮷田, "A&B"' });

    const { rows } = await exportTable('events');

    expect(rows[1].Details).toBe(`'=1+1\n𠮷田, "A&B"`);
  });
});

describe('terms', () => {
  it('writes one row for each term of the agreed cases', async () => {
    await createTestCase(dataStore);
    await confirmTestAgreement(dataStore, caseId, {
      terms: [
        buildTerm({ itemName: 'Bracket', amount: '128' }),
        buildTerm({ itemName: 'Payment', before: '60日', after: '45日' }),
      ],
    });

    const { rows } = await exportTable('terms');

    expect(rows).toMatchObject([
      { 'Item name': 'Bracket', Before: '', After: '', Amount: '128' },
      { 'Item name': 'Payment', Before: '60日', After: '45日', Amount: '' },
    ]);
  });
});

describe('two pages of cases', () => {
  const caseCount = 2 * PAGE_SIZE;

  beforeEach(async () => {
    for (let index = 1; index < caseCount; index += 1) {
      await createTestCase(dataStore);
    }
  });

  it('writes each case once, in number order', async () => {
    const { rows, rowCount } = await exportTable('cases');

    expect(rows.map(row => Number(row['Case number']))).toEqual(
      Array.from({ length: caseCount }, (_, index) => index + 1),
    );
    expect(rowCount).toBe(caseCount);
  });

  it('reports progress for each page', async () => {
    const onProgress = jest.fn();

    await exportTable('events', { onProgress });

    expect(onProgress.mock.calls.flat()).toEqual([0, 0.5, 1]);
  });

  it('releases the mutex for a concurrent write', async () => {
    const onProgress = jest
      .fn()
      .mockImplementationOnce(() => createTestCase(dataStore));

    const { rowCount } = await exportTable('cases', { onProgress });

    expect(rowCount).toBe(caseCount + 1);
  });
});

it('deletes the partial file when the disk fills', async () => {
  const error = new AppError('storageFull', 'no space left on device');
  jest.spyOn(platform.fileStore, 'appendText').mockRejectedValue(error);

  await expect(exportTable('events')).rejects.toBe(error);

  expect(await platform.fileStore.listDirectory(EXPORT_DIRECTORY)).toEqual([]);
});

it('rejects an unknown table', async () => {
  await expect(exportTable('drafts')).rejects.toThrow('received drafts');
});
