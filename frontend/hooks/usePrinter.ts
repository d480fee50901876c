import { useShop } from '../context/account';
import { useTranslation } from '../context/wording';
import { printHtml, shareAsPdf } from '../services/printing';
import { showFailure } from '../services/toasts';
import type { Paper } from '../utils/documents/frame';
import { loadLogo, useShopLogo } from './shop';
import { useLanguage } from './useLanguage';
import { useShopFormat } from './useShopFormat';

type Template = (paper: Paper) => string;

interface Printer {
  print: (template: Template) => void;
  share: (template: Template, fileName: string) => void;
}

/** Prints or shares a document on the shop's paper. */
export function usePrinter(): Printer {
  const { t } = useTranslation();
  const [shop, format, language, logo] = [useShop(), useShopFormat(), useLanguage(), useShopLogo()];

  async function write(template: Template): Promise<string> {
    return template({
      ...format,
      shop,
      language,
      t,
      logo: logo ?? (await loadLogo(shop.logo_url)),
    });
  }
  return {
    print: (template) => void write(template).then(printHtml).catch(showFailure),
    share: (template, fileName) =>
      void write(template)
        .then((html) => shareAsPdf(html, fileName))
        .catch(showFailure),
  };
}
