import { usualPaperIn, type Paper, type Shop } from '@optical-shop/domain/shops';

/** In millimetres. */
export interface PageSize {
  width: number;
  height: number;
  margin: number;
  isRoll: boolean;
}

// A roll's margins leave the 72 or 48 mm that its printer can reach. CSS has no endless page, so
// it is given A4's length.
export const PAGE_SIZES: Record<Paper, PageSize> = {
  a4: { width: 210, height: 297, margin: 16, isRoll: false },
  letter: { width: 215.9, height: 279.4, margin: 16, isRoll: false },
  '80mm': { width: 80, height: 297, margin: 4, isRoll: true },
  '58mm': { width: 58, height: 297, margin: 5, isRoll: true },
};

/** The shop's paper, or where that is a roll, its country's sheet. */
export function sheetOf({ paper, country }: Shop): Paper {
  return PAGE_SIZES[paper].isRoll ? usualPaperIn(country) : paper;
}
