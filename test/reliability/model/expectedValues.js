import { findEffectiveEvent, isInDiscussion } from './model';

// What the app must show for a case of the model, recomputed from its events.

function isExchange({ content }) {
  return ['offer', 'reply', 'reOffer'].includes(content.type);
}

/** The latest version of each event that isn't void, in timeline order. */
function listCountedEvents(modelCase) {
  return modelCase.events
    .filter(event => event === findEffectiveEvent(modelCase, event.seq))
    .filter(event => !event.content.isVoid)
    .sort(
      (left, right) =>
        left.content.occurredAt - right.content.occurredAt ||
        left.originalSeq - right.originalSeq,
    );
}

function getExpectedTab(modelCase) {
  if (isInDiscussion(modelCase)) {
    return 'inDiscussion';
  }
  return modelCase.status === 'agreed' ? 'agreed' : 'closed';
}

export function listExchangedAmounts(modelCase) {
  return listCountedEvents(modelCase)
    .filter(isExchange)
    .map(event => event.content.amountYen)
    .filter(amountYen => amountYen !== null);
}

export function buildExpectedSummary(modelCase) {
  const events = listCountedEvents(modelCase);
  const lastEventAt = events.at(-1)?.content.occurredAt ?? null;
  return {
    caseNumber: modelCase.caseNumber,
    name: modelCase.name,
    partnerName: modelCase.partnerName,
    status: modelCase.status,
    tab: getExpectedTab(modelCase),
    hasAgreement: Number(modelCase.itemNames.length > 0),
    lastEventAt,
    lastActivityAt: lastEventAt ?? modelCase.createdAt,
    lastSpeaker: events.findLast(isExchange)?.content.speaker ?? null,
    latestAmountYen: listExchangedAmounts(modelCase).at(-1) ?? null,
  };
}

/** All the entered text that the partner's report prints. */
export function listPartnerTexts(modelCase) {
  const eventTexts = listCountedEvents(modelCase)
    .filter(isExchange)
    .flatMap(event => [
      event.content.body,
      event.content.attendees,
      ...listPartnerFileNames(modelCase, event),
    ]);
  return [
    modelCase.name,
    modelCase.partnerName,
    ...modelCase.itemNames,
    ...eventTexts,
  ];
}

function listPartnerFileNames({ events }, { originalSeq, content }) {
  return events
    .filter(event => event.originalSeq === originalSeq && isExchange(event))
    .flatMap(event => event.fileNames)
    .filter(fileName => !content.supersededFileNames.includes(fileName));
}
