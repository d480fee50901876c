import type { Reader, ShopDocument } from '@optical-shop/domain/documents/model';
import { printPages, shareAsPdf } from '../services/printing';
import { showFailure } from '../services/toasts';
import { PAGE_SIZES, sheetOf } from '../utils/documents/paper';
import { printout, type Printout } from '../utils/documents/printout';
import { loadLogo, useShopLogo } from './shop';
import { useReader } from './useReader';

interface Printer {
  print: (describe: (reader: Reader) => ShopDocument | ShopDocument[]) => void;
  /** As a PDF, named after the document's title and reference. */
  share: (describe: (reader: Reader) => ShopDocument) => void;
}

/** Prints or shares a document on the shop's paper. `onSheet` is for one that a roll does not suit. */
export function usePrinter({ onSheet = false } = {}): Printer {
  const [reader, logo] = [useReader(), useShopLogo()];
  const { shop } = reader;

  async function draw(described: ShopDocument | ShopDocument[]): Promise<Printout> {
    const size = PAGE_SIZES[onSheet ? sheetOf(shop) : shop.paper];
    return printout(reader, [described].flat(), {
      size,
      logo: logo ?? (await loadLogo(shop.logo_url)),
    });
  }
  return {
    print: (describe) => void draw(describe(reader)).then(printPages).catch(showFailure),
    share(describe) {
      const document = describe(reader);
      const name = [document.title, document.reference].filter(Boolean).join('-');
      draw(document)
        .then((pages) => shareAsPdf(pages, `${name}.pdf`))
        .catch(showFailure);
    },
  };
}
