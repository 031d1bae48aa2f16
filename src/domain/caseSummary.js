import { buildAmountTrend, summarizeAmounts } from './amountTrend';
import { getCaseTab } from './caseStatus';
import { buildSearchKey } from './search';
import { findLastSpeaker } from './timeline';

/** Everything that the case list shows, sorts by or filters on. */
export function buildCaseSummary(caseRecord, entries) {
  const lastEvent = entries.findLast(entry => !entry.isVoid)?.effective;
  const { latestAmountYen } = summarizeAmounts(buildAmountTrend(entries));
  return {
    caseNumber: caseRecord.caseNumber,
    caseId: caseRecord.id,
    tab: getCaseTab(caseRecord.status),
    name: caseRecord.name,
    partnerName: caseRecord.partnerName,
    priceBasis: caseRecord.priceBasis,
    status: caseRecord.status,
    hasAgreement: caseRecord.hasAgreement,
    lastActivityAt: lastEvent?.occurredAt ?? caseRecord.createdAt,
    lastEventAt: lastEvent?.occurredAt ?? null,
    lastEventUtcOffsetMinutes: lastEvent?.utcOffsetMinutes ?? null,
    lastSpeaker: findLastSpeaker(entries),
    latestAmountYen,
    searchKey: buildSearchKey([caseRecord.name, caseRecord.partnerName]),
    partnerSearchKey: buildSearchKey([caseRecord.partnerName]),
  };
}
