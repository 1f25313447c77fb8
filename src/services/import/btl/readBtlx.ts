import { readLength, readNumber, readQuantity } from '../fields';
import type { PieceList } from '../types';
import { findElements, getField, getText, type XmlElement } from '../xml/xmlElement';

import { collectTimberPieces } from './timberPieces';
import type { Lap, PartEnd, Processing, SidePoint, TimberPart } from './types';

function getNumber(element: XmlElement, name: string, defaultValue = 0): number {
  return readNumber(getField(element, name)) ?? defaultValue;
}

function getEnd(element: XmlElement): PartEnd {
  return getText(element, 'Orientation') === 'end' ? 'end' : 'start';
}

function readLap(element: XmlElement, point: SidePoint): Lap {
  const [limits] = findElements(element, 'MachiningLimits');
  const isOpen = (name: string): boolean => limits?.attributes[name] === 'no';
  const nearYMm = isOpen('FaceLimitedFront') ? 0 : point.yMm;
  const farYMm = point.yMm + getNumber(element, 'Width', 50);
  return {
    type: 'LAP',
    ...point,
    end: getEnd(element),
    lengthMm: getNumber(element, 'Length', 200),
    nearYMm,
    farYMm: isOpen('FaceLimitedBack') ? Infinity : farYMm,
    depthMm: getNumber(element, 'Depth', 40),
    angleDeg: getNumber(element, 'Angle', 90),
    isLevel: getNumber(element, 'Inclination', 90) === 90 && getNumber(element, 'Slope') === 0,
  };
}

/** The default values are those of the BTLx schema. */
function readProcessing(element: XmlElement): Processing | null {
  const point = {
    side: getNumber(element, 'ReferencePlaneID'),
    xMm: getNumber(element, 'StartX'),
    yMm: getNumber(element, 'StartY'),
  };
  switch (element.name) {
    case 'JackRafterCut':
      return {
        type: 'END_CUT',
        ...point,
        end: getEnd(element),
        depthMm: getNumber(element, 'StartDepth'),
        angleDeg: getNumber(element, 'Angle', 90),
        inclinationDeg: getNumber(element, 'Inclination', 90),
      };
    case 'Drilling':
      return {
        type: 'DRILLING',
        ...point,
        diameterMm: getNumber(element, 'Diameter', 20),
        depthMm: getText(element, 'DepthLimited') === 'no' ? 0 : getNumber(element, 'Depth', 50),
      };
    case 'Lap':
      return readLap(element, point);
    case 'Marking':
      return {
        type: 'MARKING',
        ...point,
        angleDeg: getNumber(element, 'Angle'),
        lengthMm: getText(element, 'LengthLimited') === 'yes' ? getNumber(element, 'Length') : null,
      };
    case 'Text':
      return {
        type: 'TEXT',
        ...point,
        text: getText(element, 'Text'),
        heightMm: getNumber(element, 'TextHeight', 20),
        angleDeg: getNumber(element, 'Angle'),
      };
    default:
      return null;
  }
}

function readProcessings(container: XmlElement): (Processing | null)[] {
  return container.children
    .filter(({ attributes }) => attributes.Process !== 'no')
    .flatMap((element) =>
      element.name === 'ProcessingGroup' || element.name === 'Processings'
        ? readProcessings(element)
        : [readProcessing(element)],
    );
}

function readPart(part: XmlElement): TimberPart {
  return {
    mark: getText(part, 'SingleMemberNumber') || getText(part, 'Designation'),
    grade: getText(part, 'TimberGrade') || getText(part, 'Material'),
    lengthMm: readLength(getField(part, 'Length')),
    quantity: readQuantity(getField(part, 'Count')),
    heightMm: getNumber(part, 'Height'),
    widthMm: getNumber(part, 'Width'),
    processings: findElements(part, 'Processings').flatMap(readProcessings),
  };
}

/** The schema puts `Parts` in `Project`; some writers put it in the root. */
export function readBtlx(root: XmlElement): PieceList {
  const parts = [...findElements(root, 'Project/Parts/Part'), ...findElements(root, 'Parts/Part')];
  return collectTimberPieces(parts, readPart);
}
