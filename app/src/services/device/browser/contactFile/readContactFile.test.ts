import fc from 'fast-check';
import Papa from 'papaparse';
import { parseContacts } from './readContactFile';

const card = (...lines) =>
  ['BEGIN:VCARD', ...lines, 'END:VCARD', ''].join('\r\n');

test.each(['\r\n', '\n'])(
  'vCards from iPhone, Android and Outlook, with %j',
  end => {
    const text = [
      card(
        'VERSION:3.0',
        'FN:Ruiz\\, An',
        ' a',
        'item1.TEL;type=CELL:1',
        'TEL:2',
      ),
      card(
        'VERSION:2.1',
        'FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:=C3=91o=',
        '=C3=B1o',
        'TEL;CELL:3',
      ),
      card(
        'VERSION:2.1',
        'N;CHARSET=Windows-1252;QUOTED-PRINTABLE:Paz;Jos=E9',
        'TEL:4',
      ),
      card('VERSION:4.0', 'ORG:Bakery;Sales', 'TEL;VALUE=uri:tel:+5'),
      card('VERSION:2.1', 'EMAIL:a@example.com'),
    ].join('');
    expect(parseContacts(text.replaceAll('\r\n', end))).toEqual([
      { name: 'Ruiz, Ana', numbers: ['1', '2'] },
      { name: 'Ñoño', numbers: ['3'] },
      { name: 'José Paz', numbers: ['4'] },
      { name: 'Bakery', numbers: ['tel:+5'] },
      { name: '', numbers: [] },
    ]);
  },
);

test.each([
  [
    'Google',
    'First Name,Last Name,Phonetic First Name,Phone 1 - Label,Phone 1 - Value\nAna,Ruiz,A,Mobile,1 ::: 2',
  ],
  [
    'Outlook',
    "First Name,Last Name,Assistant's Phone,Home Phone,Mobile Phone,Notes\nAna,Ruiz,9,1,2",
  ],
  [
    'Spanish Outlook',
    'Nombre;Apellidos;Particular: teléfono;Teléfono móvil\nAna;Ruiz;1;2',
  ],
  [
    'German Outlook',
    'Vorname;Nachname;Mobiltelefon;Telefon (privat)\nAna;Ruiz;1;2',
  ],
  ['a German sheet', 'Name;Vorname;Handy;Telefon\nRuiz;Ana;1;2'],
  [
    'French Outlook',
    'Prénom,Nom,Tél. mobile,Téléphone (domicile)\nAna,Ruiz,1,2',
  ],
  ['an Italian sheet', 'Cognome;Nome;Cellulare;Telefono\nRuiz;Ana;1;2'],
  ['a sheet with both', 'Name,Surname,Mobile,Phone\nAna Ruiz,Ruiz,1,2'],
  ['a titled sheet', 'Phone list,,\n\nName,Phone,Cell\n,,\nAna Ruiz,1,2\n'],
])('CSV from %s', (_, text) => {
  expect(parseContacts(text)).toEqual([
    { name: 'Ana Ruiz', numbers: ['1', '2'] },
  ]);
});

test('any name survives any delimiter', () => {
  const name = fc
    .string({ unit: fc.constantFrom(...'añ,;"\t| 李') })
    .map(text => text.trim());
  fc.assert(
    fc.property(
      fc.array(name),
      fc.constantFrom(',', ';', '\t'),
      (names, delimiter) => {
        const rows = [['Name', 'Phone'], ...names.map(one => [one, '1'])];
        const read = parseContacts(Papa.unparse(rows, { delimiter }));
        expect(read.map(entry => entry.name)).toEqual(names);
      },
    ),
    { seed: 1 },
  );
});

test.each([
  [' \n', 'empty', undefined],
  ['PK\x03\x04\0\0', 'notText', undefined],
  [`${card('VERSION:3.0')}BEGIN:VCARD\r\nVERSION:3.0\r\nFN:A`, 'brokenCard', 2],
  ['Name,Email\nAna,a@example.com', 'noPhoneColumn', undefined],
  ['Name,Phone\nAna,1\n"Ben,2\nCy,3', 'brokenRow', 3],
  ['Name,Phone\nAna,5.22221E+11', 'roundedNumber', 2],
])('%j is refused as %s', (text, problem, position) => {
  expect(() => parseContacts(text)).toThrow(
    expect.objectContaining({ problem, position }),
  );
});
