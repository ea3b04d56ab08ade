import fc from 'fast-check';

import { readCsv } from '../../../server/imports/csv';

const COLUMNS = { required: ['stop_id', 'name'], optional: ['zone'], aliases: { name: ['stop_name'] } };

async function collectRows(input) {
  const rows = [];
  for await (const row of readCsv(input, 'stops.txt', COLUMNS)) rows.push(row);
  return rows;
}

const parseText = (text, encoding = 'utf8') => collectRows([Buffer.from(text, encoding)]);

describe('readCsv', () => {
  it.each([
    ['commas', 'stop_id,name\n1,Café\n'],
    ['semicolons', 'stop_id;name\n1;Café\n'],
    ['tabs', 'stop_id\tname\n1\tCafé\n'],
    ['pipes', 'stop_id|name\n1|Café\n'],
    ['a byte-order mark', '\uFEFF"stop_id",name\n1,Café\n'],
    ['mixed line endings', 'stop_id,name\r\n1,Café\n\r'],
    ['no final newline', 'stop_id,name\n1,Café'],
    ['another header case and spacing', ' Stop ID , NAME\n1,Café\n'],
    ['an alias', 'stop_id,Stop Name\n1,Café\n'],
    ['reordered and unknown columns', 'name,url,stop_id\nCafé,x,1\n'],
    ['padded and quoted fields', 'stop_id,name\n 1 , " Café " \n'],
    ['blank rows', '\nstop_id,name\n\n , \n1,Café\n,\n'],
    ['title lines', 'Stops, all of them\n\nstop_id;name\n1;Café\n'],
    ['trailing delimiters', 'stop_id,name\n1,Café,,\n'],
    ['omitted trailing fields', 'stop_id,name,zone\n1,Café\n'],
  ])('reads a file with %s', async (_variant, text) => {
    expect(await parseText(text)).toMatchObject([{ stop_id: '1', name: 'Café', zone: '' }]);
  });

  it.each([
    ['Windows-1252', 'stop_id,name\n1,Café\n', 'latin1'],
    ['Windows-1252 in the last byte', 'stop_id,name\n1,Café', 'latin1'],
    ['Windows-1252 beyond the header search', `stop_id,name\n${'1,A\n'.repeat(40_000)}2,Café\n`, 'latin1'],
    ['UTF-16', '\uFEFFstop_id\tname\r\n1\tCafé\r\n', 'utf16le'],
  ])('rejects %s with the cause and the remedy', async (_variant, text, encoding) => {
    await expect(parseText(text, encoding)).rejects.toThrow('stops.txt: the text is not valid UTF-8. Save the file as');
  });

  it('reads characters that are split between chunks', async () => {
    const bytes = Buffer.from('stop_id,name\n1,Café ⛴ \uFFFD\n');
    await fc.assert(
      fc.asyncProperty(fc.nat(bytes.length), async (offset) => {
        const rows = await collectRows([bytes.subarray(0, offset), bytes.subarray(offset)]);
        expect(rows).toMatchObject([{ name: 'Café ⛴ \uFFFD' }]);
      }),
    );
  });

  it('numbers lines across blank rows and quoted newlines', async () => {
    const rows = await parseText('stop_id,name\n\n1,"two\r\nlines"\n2,last\n');
    expect(rows.map((row) => row.lineNumber)).toEqual([3, 5]);
  });

  it('reads every row of a file longer than the header search', async () => {
    const lines = Array.from({ length: 20_000 }, (_, index) => Buffer.from(`${index},Stop ${index}\n`));
    const rows = await collectRows([Buffer.from('stop_id,name\n'), ...lines]);
    expect(rows.map((row) => Number(row.stop_id))).toEqual([...lines.keys()]);
  });

  it('returns any quoted text unchanged, apart from padding', async () => {
    await fc.assert(
      fc.asyncProperty(fc.string({ unit: 'grapheme' }), async (name) => {
        const rows = await parseText(`stop_id,name\n1,"${name.replaceAll('"', '""')}"\n`);
        expect(rows).toMatchObject([{ name: name.trim() }]);
      }),
    );
  });

  it.each([
    ['\n\n', 'stops.txt, line 1: the file is empty.'],
    ['\nstop_id,title\n1,A\n', 'stops.txt, line 2: the header has no column named "name".'],
    ['stop_id,name\n1,A\n2,Pine St, Bay 2\n', 'stops.txt, line 3: the row has 3 fields and the header has 2.'],
    ['stop_id,name\n1,A\n2,"B\n3,C\n4,D\n', 'stops.txt, line 3: a quotation mark is misplaced or never closed.'],
    ['stop_id,name\n1,A\n\n2,"B" C\n3,C\n', 'stops.txt, line 4: a quotation mark is misplaced or never closed.'],
  ])('rejects %j with its file and line', async (text, expectedMessage) => {
    await expect(parseText(text)).rejects.toThrow(expectedMessage);
  });

  it('propagates an error from the input stream', async () => {
    async function* generateChunks() {
      yield Buffer.from(`stop_id,name\n${'1,A\n'.repeat(20_000)}`);
      throw new Error('read failed');
    }
    await expect(collectRows(generateChunks())).rejects.toThrow('read failed');
  });
});
