import type {Schemas} from '../services/types';

export type LabelLayout = Schemas['LabelLayout'];

export interface LabelStock {
  paper: 'A4' | 'Letter' | 'roll';
  /** A product with these dimensions. */
  product: string;
  size: string;
  columnCount: number;
  rowCount: number;
}

export const MAX_LABEL_COUNT = 1000;

export const LABEL_STOCKS: Record<LabelLayout, LabelStock> = {
  a4_21: {
    paper: 'A4',
    product: 'Avery L7160',
    size: '63.5 × 38.1 mm',
    columnCount: 3,
    rowCount: 7,
  },
  a4_65: {
    paper: 'A4',
    product: 'Avery L7651',
    size: '38.1 × 21.2 mm',
    columnCount: 5,
    rowCount: 13,
  },
  letter_30: {
    paper: 'Letter',
    product: 'Avery 5160',
    size: '2⅝ × 1 in',
    columnCount: 3,
    rowCount: 10,
  },
  letter_10: {
    paper: 'Letter',
    product: 'Avery 5163',
    size: '4 × 2 in',
    columnCount: 2,
    rowCount: 5,
  },
  roll_62x29: {
    paper: 'roll',
    product: 'Brother DK-11209',
    size: '62 × 29 mm',
    columnCount: 1,
    rowCount: 1,
  },
  roll_57x32: {
    paper: 'roll',
    product: 'Dymo 11354',
    size: '57 × 32 mm',
    columnCount: 1,
    rowCount: 1,
  },
};

export const LABEL_LAYOUTS = Object.keys(LABEL_STOCKS) as LabelLayout[];

export function getLabelsPerPage(stock: LabelStock): number {
  return stock.columnCount * stock.rowCount;
}

export function countPages(
  stock: LabelStock,
  labelCount: number,
  skipCount: number,
): number {
  return labelCount === 0
    ? 0
    : Math.ceil((skipCount + labelCount) / getLabelsPerPage(stock));
}

/** Returns the sheet that is usual where the workspace's currency is. */
export function getDefaultLayout(currency: string): LabelLayout {
  return ['USD', 'CAD', 'MXN'].includes(currency) ? 'letter_30' : 'a4_21';
}
