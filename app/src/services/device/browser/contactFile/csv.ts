import { foldText } from '@kith/protocol';
import Papa from 'papaparse';
import type { BookEntry } from '../../addressBook';
import { ContactFileError } from '../../contactFileError';

// Google's and Outlook's column names, in English and Spanish.
const PHONE = /phone|mobile|\bcell|\btel\b|telefono|movil|celular|^number$/;
const ABOUT_A_PHONE = /label|type|phonetic|assistant|asistente|ayudante/;
const NAME_COLUMNS = [
  [/^(full |display |contact )?name$|^nombre completo$/],
  [
    /^(first|given) ?name$|^nombre$/,
    /^(middle|additional) ?name$|^segundo nombre$/,
    /^(last|family) ?name$|^surname$|^apellidos?$/,
  ],
  [/^(company|organi[sz]ation( 1 -)?( name)?|organizacion|empresa)$/],
];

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
  const nameColumns = NAME_COLUMNS.map(parts =>
    parts.map(part => titles.findIndex(title => part.test(title))),
  );

  return data.flatMap((row, at) => {
    if (at <= index || row.every(cell => !cell.trim())) return [];
    const cells = (columns: number[]) =>
      columns.map(column => row[column]?.trim() ?? '').filter(Boolean);
    // Google joins several numbers of one kind with ":::".
    const numbers = cells(phoneColumns).flatMap(cell => cell.split(' ::: '));
    if (numbers.some(number => ROUNDED.test(number))) {
      throw new ContactFileError('roundedNumber', at + 1);
    }
    const name = nameColumns.map(parts => cells(parts).join(' ')).find(Boolean);
    return { name: name ?? '', numbers };
  });
}
