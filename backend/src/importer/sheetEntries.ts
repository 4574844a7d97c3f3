import { parseCoordinates } from '@delta/shared/rules/coordinates';
import { foldText } from '@delta/shared/rules/text';
import { AMENITIES } from '@delta/shared/schemas/business';
import { readDetails } from './details';
import { skipped, type Entry } from './entries';
import { asOsmNotation } from './openingHours';
import { categoryNamed, yesOrNo, type Column } from './sheetWords';
import type { Table } from './tables';

export function sheetEntries({ columns, rows }: Table): Entry[] {
  return rows.map(({ number, cells }): Entry => {
    const row: Partial<Record<Column, string>> = Object.fromEntries(
      columns.map((column, index) => [column, cells[index]]),
    );
    const located = { where: `row ${number}`, name: row.name ?? '' };
    if (cells.slice(columns.length).some(Boolean)) {
      return skipped(located, 'more cells than the header has; put quotes around values that hold the separator');
    }
    if (!located.name) return skipped(located, 'unnamed');
    const category = categoryNamed(row.category ?? '');
    if (!category) return skipped(located, `unknown category ${JSON.stringify(row.category ?? '')}`);

    const position = row.lat || row.lng ? `${row.lat ?? ''}; ${row.lng ?? ''}` : row.position;
    const pin = position ? parseCoordinates(position) : null;
    if (position && !pin) return skipped(located, `unreadable coordinates ${JSON.stringify(position)}`);

    const { description, zone, address, phone, messageNumber, email, hours, specialities } = row;
    const amenities = AMENITIES.map((amenity) => [amenity, yesOrNo(row[amenity])]).filter(
      ([, has]) => has !== undefined,
    );
    const stated = readDetails({
      ...{ description, zone, address, phone, messageNumber, email, specialities },
      hours: hours && asOsmNotation(hours),
      comesToBoat: yesOrNo(row.comesToBoat),
      amenities: Object.fromEntries(amenities),
    });
    const key = `sheet:${[located.name, category, zone, address].map((part) => foldText(part ?? '')).join('|')}`;
    return { kind: 'business', ...located, key, source: null, category, pin, ...stated };
  });
}
