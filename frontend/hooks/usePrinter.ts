import type { Reader, ShopDocument } from '@optical-shop/domain/documents/model';
import { useShop } from '../context/account';
import { printPages, shareAsPdf } from '../services/printing';
import { showFailure } from '../services/toasts';
import { PAGE_SIZES, type Paper } from '../utils/documents/paper';
import { printout, type Printout } from '../utils/documents/printout';
import { loadLogo, useShopLogo } from './shop';
import { useLanguage } from './useLanguage';
import { useShopFormat } from './useShopFormat';

type Describe = (reader: Reader) => ShopDocument;

interface Printer {
  print: (describe: Describe) => void;
  /** As a PDF, named after the document's title and reference. */
  share: (describe: Describe) => void;
}

/** Prints or shares a document. */
export function usePrinter(paper: Paper = 'a4'): Printer {
  const [shop, language, logo] = [useShop(), useLanguage(), useShopLogo()];
  const { locale, day } = useShopFormat();
  const reader = { shop, language, locale, day };

  async function draw(document: ShopDocument): Promise<Printout> {
    const size = PAGE_SIZES[paper];
    return printout(reader, document, { size, logo: logo ?? (await loadLogo(shop.logo_url)) });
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
