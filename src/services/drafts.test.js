import {
  addTestEvent,
  confirmTestAgreement,
  createTestCase,
  readCaseDetail,
} from '../../test/builders';
import { importTestFile } from '../../test/importTestFile';
import { createTestPlatform } from '../../test/platform/createTestPlatform';
import { getDrafts } from '../storage/draftRepository';
import { endCase } from './cases';
import { discardDraft, saveDraft } from './drafts';
import { openDataStore } from './openDataStore';

let platform;
let dataStore;
let caseId;

beforeEach(async () => {
  platform = createTestPlatform({
    isPersistent: true,
    now: '2027-01-08T09:30+09:00',
  });
  dataStore = await openDataStore(platform);
  caseId = (await createTestCase(dataStore)).id;
  await addTestEvent(dataStore, caseId);
});

function saveEventDraft(values) {
  return saveDraft(dataStore, { caseId, kind: 'event', values });
}

function discardEventDraft() {
  return discardDraft(dataStore, { caseId, kind: 'event' });
}

async function listDraftKinds() {
  const drafts = await getDrafts(dataStore.database, caseId);
  return Object.keys(drafts).filter(kind => drafts[kind] !== null);
}

describe('saveDraft', () => {
  it('keeps invalid values as typed across a restart', async () => {
    const values = { amount: '12.5', body: ' 130円では\0\uD842\n' };
    await saveEventDraft(values);

    await dataStore.database.close();
    const { database } = await openDataStore(platform);

    expect(await getDrafts(database, caseId)).toEqual({
      event: { values, updatedAt: Date.parse('2027-01-08T00:30Z') },
      agreement: null,
    });
  });

  it('replaces the earlier draft of the same kind', async () => {
    await Promise.all([
      saveEventDraft({ body: 'あおば' }),
      saveEventDraft({ body: '青葉' }),
    ]);

    const { event } = await getDrafts(dataStore.database, caseId);
    expect(event.values).toEqual({ body: '青葉' });
  });

  it('leaves the record unchanged', async () => {
    const expectedDetail = await readCaseDetail(dataStore, caseId);
    platform.clock.setCurrentTime('2027-01-09T09:30+09:00');

    await saveEventDraft({ type: 'reply', amount: '118' });

    expect(await readCaseDetail(dataStore, caseId)).toEqual(expectedDetail);
  });

  it('stores nothing when it arrives just after the agreement', async () => {
    await Promise.all([
      confirmTestAgreement(dataStore, caseId),
      saveDraft(dataStore, {
        caseId,
        kind: 'agreement',
        values: { terms: [] },
      }),
    ]);

    expect(await listDraftKinds()).toEqual([]);
  });
});

describe('for a case with both kinds of draft', () => {
  beforeEach(async () => {
    await saveEventDraft({ body: 'Half typed' });
    await saveDraft(dataStore, {
      caseId,
      kind: 'agreement',
      values: { terms: [] },
    });
  });

  it('discardDraft deletes only the draft of its kind', async () => {
    await discardEventDraft();

    expect(await listDraftKinds()).toEqual(['agreement']);
  });

  it('addEvent deletes only the event draft', async () => {
    await addTestEvent(dataStore, caseId);

    expect(await listDraftKinds()).toEqual(['agreement']);
  });

  it('a rejected addEvent deletes neither', async () => {
    await expect(addTestEvent(dataStore, caseId, { body: '' })).rejects.toThrow(
      'offerBodyRequired',
    );

    expect(await listDraftKinds()).toEqual(['event', 'agreement']);
  });

  it('confirmAgreement of another case deletes neither', async () => {
    const otherCase = await createTestCase(dataStore);
    await addTestEvent(dataStore, otherCase.id);
    await confirmTestAgreement(dataStore, otherCase.id);

    expect(await listDraftKinds()).toEqual(['event', 'agreement']);
  });

  it('confirmAgreement deletes both', async () => {
    await confirmTestAgreement(dataStore, caseId);

    expect(await listDraftKinds()).toEqual([]);
  });

  it('endCase deletes both', async () => {
    await endCase(dataStore, {
      caseId,
      action: 'withdraw',
      values: { reason: '' },
    });

    expect(await listDraftKinds()).toEqual([]);
  });
});

describe('the file of a draft attachment', () => {
  let attachment;

  function hasFile() {
    return platform.fileStore.hasPath(`data/1/${attachment.localPath}`);
  }

  beforeEach(async () => {
    attachment = await importTestFile(dataStore);
    const failedAttachment = { localPath: null, errorCode: 'copyFailed' };
    await saveEventDraft({ attachments: [failedAttachment, attachment] });
  });

  it('is kept while the next draft refers to it', async () => {
    await saveEventDraft({ body: 'More text', attachments: [attachment] });

    expect(await hasFile()).toBe(true);
  });

  it('is deleted when the next draft omits it', async () => {
    await saveEventDraft({ attachments: [] });

    expect(await hasFile()).toBe(false);
  });

  it('is deleted when the draft is discarded', async () => {
    await discardEventDraft();

    expect(await hasFile()).toBe(false);
  });

  it('is kept for its saved event when a stale draft is discarded', async () => {
    await addTestEvent(dataStore, caseId, { attachments: [attachment] });
    await saveEventDraft({ attachments: [attachment] });

    await discardEventDraft();

    expect(await hasFile()).toBe(true);
  });
});
