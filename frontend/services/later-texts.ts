import { later as en } from '../constants/translations/en/later';
import { later as es } from '../constants/translations/es/later';
import { i18n } from './language';

i18n.addResourceBundle('en', 'translation', en);
i18n.addResourceBundle('es', 'translation', es);
