// Builders of small import files, for unit tests, browser tests and benchmarks.

import { strToU8, zipSync } from 'fflate';

type Point = [xMm: number, yMm: number, radiusMm?: number];

const DSTV_DEFAULTS = {
  mark: 'B1',
  grade: 'S275',
  quantity: 1 as number | string,
  profile: 'IPE200',
  profileCode: 'I',
  length: 5480 as number | string,
  /** Height, flange width, flange thickness, web thickness and radius. */
  dimensionsMm: [200, 100, 8.5, 5.6, 12],
  weight: 22.4,
  /** Web start, web end, flange start and flange end. */
  anglesDeg: [0, 0, 0, 0],
  blocks: [] as string[],
};

export type DstvOptions = Partial<typeof DSTV_DEFAULTS>;

/** The header of a 110 × 10 flat, with its weight in kg/m². */
export const DSTV_FLAT: DstvOptions = {
  profile: 'PL10',
  profileCode: 'B',
  length: 400,
  dimensionsMm: [110, 10, 10, 10, 0],
  weight: 78.5,
};

export function buildDstvBlock(code: string, ...rows: string[]): string {
  return [code, ...rows.map((row) => `  ${row}`)].join('\n');
}

/** Builds an `AK` block, and closes it with its first point. */
export function buildDstvOutline(face: string, ...points: Point[]): string {
  const rows = [...points, points[0]].map(([xMm, yMm, radiusMm = 0], index) => {
    const values = [xMm, yMm, radiusMm, 0, 0, 0, 0].map((value) => value.toFixed(2).padStart(10));
    return `${index === 0 ? face : ' '} ${values.join(' ')}`;
  });
  return buildDstvBlock('AK', ...rows);
}

export function buildDstv(options: DstvOptions = {}): string {
  const fields = { ...DSTV_DEFAULTS, ...options };
  const { mark, grade, quantity, profile, profileCode, length } = fields;
  const numbers = [...fields.dimensionsMm, fields.weight, 0.77, ...fields.anglesDeg];
  const headerLines = [
    ...['JOB-7', 'D1', '1', mark, grade, quantity, profile, profileCode, length].map(String),
    ...numbers.map((value) => value.toFixed(3).padStart(10)),
    ...['', '', '', ''],
  ];
  return [buildDstvBlock('ST', ...headerLines), ...fields.blocks, 'EN', ''].join('\n');
}

/** A gusset: a flat with one corner cut off. */
export function buildShapedPlateDstv(options: DstvOptions = {}): string {
  const outline = buildDstvOutline('v', [0, 0], [400, 0], [400, 60], [350, 110], [0, 110]);
  return buildDstv({ ...DSTV_FLAT, blocks: [outline], ...options });
}

/** A beam whose header says 1894 mm and whose outline is 1673 mm long. */
export function buildContradictoryDstv(options: DstvOptions = {}): string {
  const outline = buildDstvOutline('v', [0, 0], [1673, 0], [1673, 200], [0, 200]);
  return buildDstv({ length: 1894, blocks: [outline], ...options });
}

export function buildKiss(...records: string[]): string {
  return ['KISS,1.0,Fixture', 'H,7,Mezzanine,,03/25/26,14:05,T', '*', ...records, ''].join('\r\n');
}

/** Builds one part of 80 × 160, 2500 mm long, with `processingLines` below it. */
export function buildBtl(...processingLines: string[]): string {
  return [
    ...['VERSION: "BTL V10.6"', '[GENERAL]', 'SCALEUNIT: 2', '[PART]', 'SINGLEMEMBERNUMBER: 4'],
    ...['TIMBERGRADE: " "', 'MATERIAL: "GL24h"', 'COUNT: 2'],
    ...['LENGTH: 00250000', 'HEIGHT: 00016000', 'WIDTH: 00008000', ...processingLines, ''],
  ].join('\r\n');
}

export function buildElements(children: Record<string, string | number>): string {
  return Object.entries(children)
    .map(([name, value]) => `<${name}>${value}</${name.split(' ')[0]}>`)
    .join('');
}

export function buildBtlxProcessing(
  name: string,
  side: number,
  parameters: Record<string, string | number>,
): string {
  return `<${name} ReferencePlaneID="${side}">${buildElements(parameters)}</${name}>`;
}

export function buildBtlx(
  processings: string[] = [],
  { length = 1000, width = 60, height = 200 } = {},
): string {
  return `<?xml version="1.0" encoding="utf-8"?>
<BTLx xmlns="https://www.design2machine.com" Version="2.0.0">
  <Project Name="Porch">
    <Rawparts><Rawpart Count="1" Length="13000" Width="60" Height="200"/></Rawparts>
    <Parts>
      <Part SingleMemberNumber="7" TimberGrade="C24" Count="3" Length="${length}" Width="${width}.000" Height="${height}">
        <Processings>${processings.join('\n')}</Processings>
      </Part>
    </Parts>
  </Project>
</BTLx>
`;
}

export function buildPowerFab(
  parts: Record<string, string | number>[],
  assemblyQuantity = 1,
): string {
  return `<?xml version="1.0" encoding="utf-8"?>
<FabSuiteDataExchange xmlns="urn:fixture"><ProjectData><ContractData><AssemblyData>
<Assembly>${buildElements({ AssemblyMark: 'A1', AssemblyQuantity: assemblyQuantity })}
${parts.map((part) => `<AssemblyPart>${buildElements(part)}</AssemblyPart>`).join('\n')}
</Assembly></AssemblyData></ContractData></ProjectData></FabSuiteDataExchange>
`;
}

export const POWERFAB_PART = {
  PartMark: 'a7',
  MainMember: 'true',
  PartQuantity: 1,
  Shape: 'L',
  Dimensions: 'L3X3X1/4',
  Grade: 'A36',
  'Length UOM="in"': 27.625,
};

export function buildAdvanceSteel({ partClass = 'Beam', assemblyQuantity = 1 } = {}): string {
  const values = { length: 2000, sysLength: 1950, sawLength: 2010.5, weightPerMeter: 22400 };
  return `
<modelExtract><header><modelUnits><length unit="20"/></modelUnits></header><parts>
<mainpart num="A1" quantity="${assemblyQuantity}"><proxy><singlepart num="b4" quantity="2">
<part class="${partClass}" name="IPE 200"><material name="S275"/>
${buildElements({ ...values, angleX1: 0, angleY1: 30, angleX2: 45, angleY2: 0 })}
</part></singlepart></proxy></mainpart></parts></modelExtract>
`;
}

export function buildZip(files: Record<string, string | Uint8Array>): Uint8Array {
  const entries = Object.entries(files).map(([name, content]) => [
    name,
    typeof content === 'string' ? strToU8(content) : content,
  ]);
  return zipSync(Object.fromEntries(entries), { mtime: '2026-01-15' });
}

const SPREADSHEET_NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const PACKAGE_NAMESPACE = 'http://schemas.openxmlformats.org/package/2006/relationships';

type SheetRows = (string | number)[][];

function buildSheetXml(rows: SheetRows): string {
  const rowElements = rows.map((cells, rowIndex) => {
    const cellElements = cells.map((value, columnIndex) => {
      const reference = `${String.fromCharCode(65 + columnIndex)}${rowIndex + 1}`;
      return typeof value === 'number'
        ? `<c r="${reference}"><v>${value}</v></c>`
        : `<c r="${reference}" t="inlineStr"><is><t>${value}</t></is></c>`;
    });
    return `<row r="${rowIndex + 1}">${cellElements.join('')}</row>`;
  });
  return `<worksheet xmlns="${SPREADSHEET_NAMESPACE}"><sheetData>${rowElements.join('')}</sheetData></worksheet>`;
}

export function buildXlsx(rowsBySheetName: Record<string, SheetRows>): Uint8Array {
  const namespace = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const sheets = Object.entries(rowsBySheetName).map(([name, rows], index) => ({
    path: `xl/worksheets/sheet${index + 1}.xml`,
    content: buildSheetXml(rows),
    element: `<sheet name="${name}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
    relationship: `<Relationship Id="rId${index + 1}" Type="${namespace}/worksheet" Target="worksheets/sheet${index + 1}.xml"/>`,
  }));
  const sheetElements = sheets.map(({ element }) => element).join('');
  const relationships = sheets.map(({ relationship }) => relationship).join('');
  return buildZip({
    'xl/workbook.xml': `<workbook xmlns="${SPREADSHEET_NAMESPACE}" xmlns:r="${namespace}"><sheets>${sheetElements}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships xmlns="${PACKAGE_NAMESPACE}">${relationships}</Relationships>`,
    ...Object.fromEntries(sheets.map(({ path, content }) => [path, content])),
  });
}

/** One small, valid file of each format, by file name. */
export function buildFormatSamples(): Record<string, string | Uint8Array> {
  const dstv = buildDstv({
    anglesDeg: [0, 45, 0, 0],
    blocks: [
      buildDstvOutline(
        'v',
        [0, 0],
        [5480, 0],
        [5280, 200],
        [80, 200],
        [80, 170, -10],
        [70, 160],
        [0, 160],
      ),
      buildDstvBlock('BO', 'v 45.00s 52.00 18.00', 'o 192.00s 22.00 14.00 0.00l 20.00 0.00 0.00'),
      buildDstvBlock('SI', 'v 300.00u 80.00 0.00 10rB1'),
    ],
  });
  const btlx = buildBtlx([
    buildBtlxProcessing('JackRafterCut', 4, { Orientation: 'end', StartX: 1000, Angle: 45 }),
    buildBtlxProcessing('Drilling', 2, { StartX: 300, StartY: 150, Diameter: 12 }),
    buildBtlxProcessing('Lap', 3, { StartX: 100, Length: 120, Width: 60, Depth: 40 }),
  ]);
  return {
    'beam.nc1': dstv,
    'job.kss': buildKiss(
      'D,B1,,B1,B1,4,IPE,200,S275,5980.00,,',
      'D,B1,,B1,a1,2,L,60X6,S275,250.50,,',
    ),
    'roof.btl': buildBtl('PROCESSKEY: 1-010-4', 'PROCESSPARAMETERS: P01:00250000 P06:00004500'),
    'roof.btlx': btlx,
    'roof.btlz': buildZip({ 'roof.btlx': btlx }),
    'powerfab.xml': buildPowerFab([POWERFAB_PART]),
    'advance.xml': buildAdvanceSteel(),
    'kerfbar.xml': `<kerfbar version="1"><pieces>
<piece mark="Travessão" profile="IPE200" lengthMm="5480" quantity="10" webEndDeg="15">
<machining type="HOLE" face="FRONT" xMm="45" yMm="52" diameterMm="18"/></piece>
</pieces></kerfbar>`,
    'list.csv': 'Marca;Comprimento;Qtd.;Perfil\nTravessão;1250,5;2;IPE 200\n"B;2";3000;4;HEA160\n',
    'list.xsr': `Mark   Qty.  Profile        Length\n${'-'.repeat(36)}\n  a1     2  L4X3X1/4   19'-2 3/4"\n`,
    'list.xls': '<html><table><tr><th>Mark<th>Length<th>Qty<tr><td>B1<td>1200<td>2</table></html>',
    'list.xlsx': buildXlsx({
      Pieces: [
        ['Mark', 'Length', 'Qty'],
        ['B1', 1250.5, 2],
      ],
    }),
    'export.zip': buildZip({ 'NC/B1.nc1': dstv, 'NC/B2.nc1': buildDstv({ mark: 'B2' }) }),
  };
}
