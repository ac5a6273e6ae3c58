import { foldText } from '@kith/protocol';
import Papa from 'papaparse';
import type { BookEntry } from '../../addressBook';
import { ContactFileError } from '../../contactFileError';

// Google's and Outlook's column names, folded, in English, Spanish, German,
// French, Italian, Portuguese and Dutch.
const PHONE =
  /phone|mobi(l|el)|\bcell|\btel\b|telefo|movil|celular|telemovel|handy|portable|\bgsm\b|^(number|numero|(ruf)?nummer)$/;
const ABOUT_A_PHONE = /label|type|phonetic|assist|asistente|ayudante/;
const FULL_NAME =
  /^(full|display|contact) name$|^nom(bre|e)? complet[oa]?$|^anzeigename$/;
const GIVEN_NAME = /^(first|given) ?name$|^(vorname|prenom|voornaam)$/;
const MIDDLE_NAME =
  /^(middle|additional) ?name$|^(segundo nombre|weitere vornamen|deuxieme prenom|tussenvoegsel)$/;
const FAMILY_NAME =
  /^(last|family) ?name$|^(surname|apellidos?|nachname|familienname|nom de famille|cognome|sobrenome|apelido|achternaam)$/;
/** The whole name, or whichever part of it has no column of its own. */
const BARE_NAME = /^(name|nombre|nom|nome|naam)$/;
const COMPANY =
  /^(company|organi[sz]ation( 1 -)?( name)?|organizacion|empresa|firma|societe|societa|bedrijf)$/;

/** Sets of columns that may hold a row's name, the best first. */
function nameColumnsOf(titles: string[]): number[][] {
  const column = (name: RegExp) => titles.findIndex(title => name.test(title));
  const bare = column(BARE_NAME);
  const [given, family] = [column(GIVEN_NAME), column(FAMILY_NAME)];
  const parts = [
    given < 0 ? bare : given,
    column(MIDDLE_NAME),
    family < 0 && given >= 0 ? bare : family,
  ];
  const whole = given >= 0 && family >= 0 ? [bare] : [];
  return [[column(FULL_NAME)], whole, parts, [column(COMPANY)]];
}

/** One part may repeat another, as a whole name does beside a family name. */
const joinParts = (parts: string[]) =>
  parts.find(whole =>
    parts.every(part => ` ${whole} `.includes(` ${part} `)),
  ) ?? parts.join(' ');

const DELIMITERS = [',', ';', '\t', '|'];
/** A title may stand above the header. */
const HEADER_WITHIN = 20;
/** What a spreadsheet makes of a long number, losing its last digits. */
const ROUNDED = /^\d([.,]\d+)?E\+\d+$/i;

const titlesOf = (row: string[]) =>
  row.map(cell =>
    foldText(cell)
      .replace(/[\s_]+/g, ' ')
      .trim(),
  );
const isPhoneTitle = (title: string) =>
  PHONE.test(title) && !ABOUT_A_PHONE.test(title);

/** The widest of the first rows that names a phone column, under any delimiter. */
function findHeader(text: string) {
  let best = { delimiter: '', index: -1, titles: [] as string[] };
  for (const delimiter of DELIMITERS) {
    const options = { delimiter, preview: HEADER_WITHIN };
    for (const [index, row] of Papa.parse<string[]>(
      text,
      options,
    ).data.entries()) {
      const titles = titlesOf(row);
      const width = (cells: string[]) => cells.filter(Boolean).length;
      if (!titles.some(isPhoneTitle)) continue;
      if (width(titles) > width(best.titles)) {
        best = { delimiter, index, titles };
      }
      if (width(titles) > 1) break;
    }
  }
  if (best.index < 0) throw new ContactFileError('noPhoneColumn');
  return best;
}

export function readCsv(source: string): BookEntry[] {
  // The library settles on one kind of line ending for the whole file.
  const text = source.replace(/\r\n?/g, '\n');
  const { delimiter, index, titles } = findHeader(text);
  const { data, errors } = Papa.parse<string[]>(text, { delimiter });
  if (errors[0]) {
    throw new ContactFileError('brokenRow', (errors[0].row ?? 0) + 1);
  }

  const phoneColumns = [...titles.keys()].filter(i => isPhoneTitle(titles[i]!));
  const nameColumns = nameColumnsOf(titles);

  return data.flatMap((row, at) => {
    if (at <= index || row.every(cell => !cell.trim())) return [];
    const cells = (columns: number[]) =>
      columns.map(column => row[column]?.trim() ?? '').filter(Boolean);
    // Google joins several numbers of one kind with ":::".
    const numbers = cells(phoneColumns).flatMap(cell => cell.split(' ::: '));
    if (numbers.some(number => ROUNDED.test(number))) {
      throw new ContactFileError('roundedNumber', at + 1);
    }
    const name = nameColumns
      .map(parts => joinParts(cells(parts)))
      .find(Boolean);
    return { name: name ?? '', numbers };
  });
}
