import { MINUTE_MS } from '@delta/shared/rules/deltaTime';
import type { Point } from '@delta/shared/rules/geo';
import { degreesAndMinutes, roughMetres, type Whereabouts } from '@delta/shared/rules/position';
import type { RiverProximity } from '@delta/shared/rules/rivers';
import type { Language } from '@delta/shared/schemas/common';
import { getFixedT } from 'i18next';
import { FORMATS } from './format';

/** Latitude and longitude as charts write them: 34° 25.002′ S. */
export function writtenAngles(point: Point, language: Language): string[] {
  const t = getFixedT(language);
  return degreesAndMinutes(point).map(({ degrees, minutes, hemisphere }) => {
    const padded = FORMATS[language].number(minutes, 3).padStart(6, '0');
    return `${degrees}° ${padded}′ ${t(`position.letter.${hemisphere}`)}`;
  });
}

/** With a point in both languages, which is what map apps read. */
export function decimalDegrees({ lat, lng }: Point): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

export function riverWords({ name, closeness, metres }: RiverProximity, language: Language): string {
  return getFixedT(language)(`position.${closeness}`, { name, metres: roughMetres(metres) });
}

/** The nearest river and place, as far as either can be named. */
export function referenceWords({ river, place }: Whereabouts, language: Language): string[] {
  const t = getFixedT(language);
  return [
    river && riverWords(river, language),
    place && t('position.about', { name: place.name, metres: roughMetres(place.metres) }),
  ].flatMap((words) => words ?? []);
}

/** The position as someone would say it, doubts included. */
export function spokenPosition(whereabouts: Whereabouts, language: Language): string {
  const t = getFixedT(language);
  const { isOld, isRough, ageMs, accuracyM } = whereabouts;
  const angles = degreesAndMinutes(whereabouts).map(({ degrees, minutes, hemisphere }) => {
    const [whole, decimals = ''] = minutes.toFixed(3).split('.');
    const digits = [...decimals].join('\u00a0');
    return t('position.spokenAngle', { degrees, whole, digits, hemisphere: t(`position.word.${hemisphere}`) });
  });
  const minutes = Math.round(ageMs / MINUTE_MS);
  const age =
    minutes < 120
      ? t('position.minutes', { count: minutes })
      : t('position.hours', { count: Math.round(minutes / 60) });
  return sentences([
    t(isOld ? 'position.lastWas' : 'position.is', { angles: angles.join(', '), age }),
    ...(isRough && accuracyM !== null ? [t('position.mayBeOff', { metres: roughMetres(accuracyM) })] : []),
    ...referenceWords(whereabouts, language),
  ]);
}

/** For a text message. It gives the time of the fix, since the message may arrive much later. */
export function writtenPosition(whereabouts: Whereabouts, language: Language): string {
  const format = FORMATS[language];
  const { at, accuracyM } = whereabouts;
  const taken = `${format.date(at)} ${format.time(at)}${accuracyM === null ? '' : `, ±${Math.ceil(accuracyM)} m`}`;
  return sentences([
    getFixedT(language)('position.written', {
      taken,
      angles: writtenAngles(whereabouts, language).join(', '),
      decimal: decimalDegrees(whereabouts),
    }),
    ...referenceWords(whereabouts, language),
  ]);
}

function sentences(parts: string[]): string {
  return parts.map((part) => `${part}.`).join(' ');
}
