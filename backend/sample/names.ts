import type { Chance } from './chance';

const list = (words: string): string[] => words.split(', ');

export interface NameStock {
  women: string[];
  men: string[];
  families: string[];
  /** Written before the given name, with no space. */
  familyFirst?: true;
}

/** Common names, combined at random. No sample person is a real one. The first come up most. */
export const NAME_STOCKS: NameStock[] = [
  {
    women: list(
      'Emma, Olivia, Grace, Hannah, Lucy, Charlotte, Alice, Ruth, Megan, Helen, Isla, Julia, Naomi, Rose, Victoria, Wendy, Zoe, Beatrice, Claire, Diana, Fiona, Tessa, Yvonne, Kate',
    ),
    men: list(
      'James, Oliver, Thomas, Daniel, Henry, Samuel, George, Peter, Adam, Ben, Edward, Frank, Isaac, Luke, Martin, Noah, Quentin, Robert, Victor, William, Colin, Keith',
    ),
    families: list(
      'Smith, Taylor, Brown, Wilson, Evans, Walker, Wright, Hughes, Green, Clarke, Bennett, Foster, Harper, Ingram, Jennings, Knight, Lawson, Morgan, Newman, Palmer, Reed, Sutton, Underwood, Vaughan, Young, Abbott, Dawson, Ellis, Fletcher, Carter-Hayes, Montgomery-Whitfield',
    ),
  },
  {
    women: list('Aoife, Siobhán, Niamh, Ciara, Órla, Róisín, Maeve, Sinéad, Úna, Deirdre, Áine'),
    men: list('Seán, Liam, Cian, Oisín, Pádraig, Conor, Eoin, Darragh, Niall, Éamon, Rónán'),
    families: list(
      "Murphy, Kelly, O'Brien, Byrne, Ryan, O’Connor, Walsh, Doyle, McCarthy, Gallagher, Quinn, Brennan, Fitzgerald, Nolan, de Búrca, Kavanagh",
    ),
  },
  {
    women: list('María, Lucía, Sofía, Inés, Carmen, Ximena, Ana Belén, Conceição, Giulia, Elena'),
    men: list('José, Andrés, Álvaro, Iñaki, João, Mateo, Raúl, Tomás, Niccolò, Diego'),
    families: list(
      'García, Fernández, Muñoz, López, Pérez, Núñez, Gonçalves, da Silva, Rossi, D’Angelo, Ortega, Ibáñez, Rodríguez de la Fuente',
    ),
  },
  {
    women: list('Chloé, Zoë, Anaïs, Hélène, Søs, Åsa, Annika, Małgorzata, Ingrid, Zsófia'),
    men: list('François, Jürgen, Søren, Björn, Łukasz, Paweł, René, Jiří, Matthias, Emre'),
    families: list(
      'Müller, Lefèvre, Weiß, Sørensen, Nowak, Wójcik, van der Berg, Lindström, Dubois, Kovács, Öztürk, Schäfer',
    ),
  },
  {
    women: list('Priya, Amara, Fatima, Mei, Yuki, Ananya, Zainab, Linh, Ngozi, Leila'),
    men: list('Arjun, Chidi, Omar, Wei, Kenji, Rohan, Yusuf, Minh, Kwame, Imran'),
    families: list('Patel, Khan, Okafor, Chen, Nguyễn, Sharma, Tanaka, Haddad, Mensah, Kim, Singh'),
  },
];

/** A few customers in each hundred have their name in one of these scripts. */
export const OTHER_SCRIPTS: NameStock[] = [
  {
    women: list('Олена, Анна, Софія, Оксана, Дарина'),
    men: list('Андрій, Дмитро, Максим, Тарас, Олег'),
    families: list('Коваленко, Бондаренко, Мельник, Ткачук, Кравченко'),
  },
  {
    women: list('فاطمة, ليلى, مريم, نور'),
    men: list('أحمد, يوسف, خالد, عمر'),
    families: list('الحداد, منصور, النجار, الخطيب'),
  },
  {
    women: list('प्रिया, अनन्या, कविता, मीरा'),
    men: list('अर्जुन, राहुल, विक्रम, सुनील'),
    families: list('शर्मा, वर्मा, गुप्ता, जोशी'),
  },
  {
    women: list('秀英, 丽华, 小芳, 静怡'),
    men: list('志强, 建国, 浩然, 子轩'),
    families: list('王, 李, 张, 陈, 刘'),
    familyFirst: true,
  },
];

export interface Household {
  stock: NameStock;
  family: string;
}

export function someHousehold(chance: Chance, stocks: NameStock[]): Household {
  const stock = chance.favour(stocks);
  return { stock, family: chance.pick(stock.families) };
}

export function nameIn(chance: Chance, { stock, family }: Household, isWoman: boolean): string {
  const given = chance.pick(isWoman ? stock.women : stock.men);
  return stock.familyFirst ? family + given : `${given} ${family}`;
}
