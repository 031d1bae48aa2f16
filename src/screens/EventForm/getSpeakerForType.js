import {
  getDefaultSpeaker,
  getValidSpeakers,
  isExchangeType,
} from '../../domain/eventTypes';

/**
 * The speaker after the form's type changes to `newType`. A side that the user
 * chose, or that a corrected event had, stays where it can: the default would
 * turn their price into ours.
 */
export function getSpeakerForType(newType, { type, speaker, isCorrection }) {
  const isChosen = isCorrection || speaker !== getDefaultSpeaker(type);
  const canStay =
    isExchangeType(newType) && getValidSpeakers(newType).includes(speaker);
  return isChosen && canStay ? speaker : getDefaultSpeaker(newType);
}
