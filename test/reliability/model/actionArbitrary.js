import fc from 'fast-check';
import { VALID_SPEAKERS } from './model';

// An action holds random choices only. buildSteps resolves them against the
// cases and events that exist when it runs.

function mixWithRareValue(commonArbitrary, rareValue) {
  return fc.oneof(
    { weight: 14, arbitrary: commonArbitrary },
    { weight: 1, arbitrary: fc.constant(rareValue) },
  );
}

const validRoles = Object.entries(VALID_SPEAKERS).flatMap(([type, speakers]) =>
  speakers.map(speaker => ({ type, speaker })),
);

const eventChoices = {
  role: mixWithRareValue(fc.constantFrom(...validRoles), {
    type: 'offer',
    speaker: 'internal',
  }),
  // There are few distinct hours, so that ties are common.
  hourOffset: mixWithRareValue(fc.constantFrom(-720, -48, -1, 0, 24), 48),
  hasAmount: fc.constantFrom(true, true, false),
  hasBody: mixWithRareValue(fc.constant(true), false),
  hasFile: fc.constantFrom(false, false, true),
};

const CHOICES_BY_KIND = {
  addEvent: eventChoices,
  correct: {
    ...eventChoices,
    targetIndex: fc.nat(20),
    changesRole: fc.boolean(),
    changedFields: fc.subarray([
      'occurredAt',
      'amountYen',
      'body',
      'attendees',
    ]),
    isVoid: fc.constantFrom(false, false, false, true),
    supersedesFiles: fc.constantFrom(false, false, true),
  },
  agree: { termCount: mixWithRareValue(fc.constantFrom(1, 2), 0) },
  end: { status: fc.constantFrom('closed', 'cancelled', 'withdrawn') },
};

/** Sequences of actions, with each kind as frequent as `weightByKind` says. */
export function buildActionsArbitrary(weightByKind) {
  const weightedActions = Object.entries(weightByKind).map(
    ([kind, weight]) => ({
      weight,
      arbitrary: fc.record({
        kind: fc.constant(kind),
        // The newest case is preferred, so that one case gets many actions.
        caseIndexFromEnd: fc.constantFrom(0, 0, 0, 0, 1, 2),
        ...CHOICES_BY_KIND[kind],
      }),
    }),
  );
  return fc.noBias(
    fc.array(fc.oneof(...weightedActions), { maxLength: 80, size: 'max' }),
  );
}
