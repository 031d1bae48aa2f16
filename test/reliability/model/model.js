// The rules restated over plain arrays. The model imports nothing from src/, so
// that it cannot share a fault with the app.

const NEXT_STATUSES = {
  proposal: ['negotiating', 'closed', 'cancelled', 'withdrawn'],
  negotiating: ['agreed', 'closed', 'cancelled', 'withdrawn'],
  agreed: ['closed'],
  closed: [],
  cancelled: [],
  withdrawn: [],
};

export const VALID_SPEAKERS = {
  offer: ['us', 'counterparty'],
  reply: ['counterparty'],
  reOffer: ['us', 'counterparty'],
  internalCheck: ['internal'],
  note: ['us', 'counterparty', 'internal'],
};

export const HOUR_MS = 3_600_000;

const HANDLER_BY_KIND = {
  create: createCase,
  edit: editCase,
  addEvent,
  correct: correctEvent,
  agree: agreeCase,
  end: endCase,
  renegotiate: renegotiateCase,
  delete: deleteCase,
};

export function createModel() {
  return { cases: [], nextCaseNumber: 1 };
}

/** Changes `model` in place. Returns `accepted` or the expected error code. */
export function applyRequest(model, request) {
  const modelCase = model.cases.find(
    ({ caseNumber }) => caseNumber === request.caseNumber,
  );
  return HANDLER_BY_KIND[request.kind](request, modelCase, model);
}

export function isInDiscussion({ status }) {
  return status === 'proposal' || status === 'negotiating';
}

export function findEffectiveEvent({ events }, seq) {
  const { originalSeq } = events[seq - 1];
  return events.findLast(event => event.originalSeq === originalSeq);
}

function createCase({ fields, now }, _modelCase, model) {
  model.cases.push({
    ...fields,
    caseNumber: model.nextCaseNumber,
    status: 'proposal',
    createdAt: now,
    events: [],
    itemNames: [],
  });
  model.nextCaseNumber += 1;
  return 'accepted';
}

function editCase({ fields }, modelCase) {
  if (!isInDiscussion(modelCase)) {
    return 'actionBlocked';
  }
  Object.assign(modelCase, fields);
  return 'accepted';
}

function addEvent(request, modelCase) {
  if (!isInDiscussion(modelCase)) {
    return 'actionBlocked';
  }
  return appendEvent(request, modelCase, modelCase.events.length + 1);
}

function correctEvent(request, modelCase) {
  if (!isInDiscussion(modelCase)) {
    return 'actionBlocked';
  }
  const previous = findEffectiveEvent(modelCase, request.targetSeq);
  const content = request.changes.isVoid
    ? { ...previous.content, isVoid: true }
    : { ...previous.content, ...request.changes };
  const isUnchanged =
    request.fileNames.length === 0 &&
    JSON.stringify(content) === JSON.stringify(previous.content);
  if (isUnchanged) {
    return 'invalidInput';
  }
  return appendEvent({ ...request, content }, modelCase, previous.originalSeq);
}

function appendEvent({ content, fileNames, now }, modelCase, originalSeq) {
  const isValid =
    VALID_SPEAKERS[content.type].includes(content.speaker) &&
    content.occurredAt <= now + 24 * HOUR_MS &&
    (content.type !== 'offer' || content.body !== '');
  if (!isValid) {
    return 'invalidInput';
  }
  const seq = modelCase.events.length + 1;
  modelCase.events.push({ seq, originalSeq, content, fileNames });
  if (content.type === 'offer' && !content.isVoid) {
    modelCase.status = 'negotiating';
  }
  return 'accepted';
}

function agreeCase({ itemNames }, modelCase) {
  if (itemNames.length === 0) {
    return 'invalidInput';
  }
  return changeStatus(modelCase, { status: 'agreed', itemNames });
}

function endCase({ status }, modelCase) {
  return changeStatus(modelCase, { status });
}

function changeStatus(modelCase, fields) {
  if (!NEXT_STATUSES[modelCase.status].includes(fields.status)) {
    return 'actionBlocked';
  }
  Object.assign(modelCase, fields);
  return 'accepted';
}

function renegotiateCase({ now }, modelCase, model) {
  if (isInDiscussion(modelCase)) {
    return 'actionBlocked';
  }
  const suffix = ' (renegotiation)';
  const fields = {
    name: modelCase.name.replace(suffix, '') + suffix,
    partnerName: modelCase.partnerName,
  };
  return createCase({ fields, now }, null, model);
}

function deleteCase(_request, modelCase, model) {
  if (!isInDiscussion(modelCase) || modelCase.events.length > 0) {
    return 'actionBlocked';
  }
  model.cases = model.cases.filter(otherCase => otherCase !== modelCase);
  return 'accepted';
}
