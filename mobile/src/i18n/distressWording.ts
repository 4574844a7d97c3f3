import { CALL_STEPS, TROUBLES, type CallStep, type DistressCall, type Trouble } from '@delta/shared/rules/distress';
import type { Whereabouts } from '@delta/shared/rules/position';
import type { RiverProximity } from '@delta/shared/rules/rivers';
import type { BoatInput } from '@delta/shared/schemas/boat';
import { BOAT_TYPES, type Language } from '@delta/shared/schemas/common';
import { getFixedT } from 'i18next';
import { FORMATS } from './format';
import { riverWords, spokenPosition } from './positionWording';

export interface CallFacts {
  whereabouts: Whereabouts | null;
  boat: BoatInput | null;
  trouble: Trouble | null;
  people: number | null;
  /** Said as where the caller lives, never as where they are. */
  dock: { name: string; river: RiverProximity | null } | null;
}

export interface ScriptLine {
  step: CallStep;
  words: string;
  /** The caller has to fill in what stands in brackets. */
  hasBlank: boolean;
}

export function distressScript(call: DistressCall, facts: CallFacts, language: Language): ScriptLine[] {
  const t = getFixedT(language);
  const { whereabouts, boat, trouble, people, dock } = facts;
  const known: Record<CallStep, string | null> = {
    signal: t(call === 'panPan' ? 'script.panPan' : 'script.mayday'),
    greeting: t('script.greeting'),
    station: boat && t('script.station', { name: boat.name }),
    position: whereabouts && spokenPosition(whereabouts, language),
    district: null,
    dock:
      dock && `${t('script.dock', { name: dock.name })}${dock.river ? ` (${riverWords(dock.river, language)})` : ''}.`,
    trouble: trouble && t(`script.trouble.${trouble}`),
    help: trouble && t(`script.help.${TROUBLES[trouble].help}`),
    people: people === null ? null : t('script.people', { count: people }),
    boat: boat && t('script.boat', { description: boatDescription(boat, language) }),
    over: t('script.over'),
  };
  return CALL_STEPS[call]
    .filter((step) => step !== 'dock' || dock)
    .map((step) => ({
      step,
      words: known[step] ?? t(`script.blank.${step}` as 'script.blank.boat'),
      hasBlank: known[step] === null,
    }));
}

function boatDescription({ name, boatType, lengthM, registration }: BoatInput, language: Language): string {
  const t = getFixedT(language);
  const knownType = BOAT_TYPES.find((type) => type === boatType);
  return [
    name,
    knownType ? t(`boatType.${knownType}`).toLowerCase() : boatType,
    lengthM && t('script.length', { metres: FORMATS[language].number(lengthM) }),
    registration && t('script.registration', { registration }),
  ]
    .filter(Boolean)
    .join(', ');
}
