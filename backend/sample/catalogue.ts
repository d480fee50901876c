import type { ItemCategory } from '@optical-shop/domain/items';
import type { Chance } from './chance';

export interface ProductRange {
  category: ItemCategory;
  skuPrefix: string;
  /** Its share of the shop's items. */
  share: number;
  /** Invented brands. */
  brands: string[];
  /** In whole euros. */
  prices: [least: number, most: number];
  reorderLevel: number;
  /** Lenses have none here: they are named by their powers. */
  name?(chance: Chance): string;
}

const FRAME_MODELS = [
  'Aviator',
  'Cat Eye',
  'Round',
  'Panto',
  'Browline',
  'Rimless',
  'Square',
  'Oval',
  'Hexagon',
  'Junior Flex',
  'Titanium',
  'Sport Wrap',
];
const COLOURS = [
  'Black',
  'Tortoise',
  'Gold',
  'Gunmetal',
  'Crystal',
  'Navy',
  'Burgundy',
  'Olive',
  'Rose Gold',
  'Havana',
];
const FRAME_BRANDS = [
  'Aldermoor',
  'Brisa Nova',
  'Corvane',
  'Ellwick',
  'Fjällvik',
  'Lunetière',
  'Okuma Works',
  'Verano & Co',
];
const SOLUTIONS = ['Multi-purpose solution', 'Peroxide solution', 'Saline rinse', 'Comfort drops'];
const ACCESSORIES = [
  'Hard case',
  'Soft pouch',
  'Microfibre cloth',
  'Cleaning spray',
  'Neck cord',
  'Sports strap',
  'Repair kit',
  'Clip-on shades',
];

export const PRODUCT_RANGES: ProductRange[] = [
  {
    category: 'frame',
    skuPrefix: 'FR',
    share: 0.55,
    brands: FRAME_BRANDS,
    prices: [49, 289],
    reorderLevel: 1,
    name: ({ pick, between }) =>
      `${pick(FRAME_MODELS)} ${between(100, 999)} ${pick(COLOURS)} ${between(47, 57)}-${between(16, 21)}`,
  },
  {
    category: 'lens',
    skuPrefix: 'LN',
    share: 0.12,
    brands: ['Claravue', 'Opalis'],
    prices: [25, 79],
    reorderLevel: 2,
  },
  {
    category: 'contact_lens',
    skuPrefix: 'CL',
    share: 0.14,
    brands: ['Aquelle', 'Dayluma', 'Hydrisa'],
    prices: [19, 59],
    reorderLevel: 4,
  },
  {
    category: 'solution',
    skuPrefix: 'SO',
    share: 0.04,
    brands: ['Aquelle', 'Hydrisa'],
    prices: [6, 18],
    reorderLevel: 5,
    name: ({ pick }) => `${pick(SOLUTIONS)} ${pick([60, 120, 240, 360])} ml`,
  },
  {
    category: 'accessory',
    skuPrefix: 'AC',
    share: 0.09,
    brands: ['Ellwick', 'Keepwell'],
    prices: [4, 29],
    reorderLevel: 4,
    name: ({ pick }) => `${pick(ACCESSORIES)}, ${pick(COLOURS).toLowerCase()}`,
  },
  {
    category: 'other',
    skuPrefix: 'OT',
    share: 0.06,
    brands: FRAME_BRANDS,
    prices: [15, 129],
    reorderLevel: 1,
    name: ({ pick, happens, between }) =>
      happens(0.5)
        ? `Polarised sunglasses ${pick(FRAME_MODELS)} ${pick(COLOURS)}`
        : `Ready readers +${(between(2, 7) / 2).toFixed(2)} ${pick(COLOURS)}`,
  },
];

export type Offer = readonly [description: string, unit_price: number];

export const SERVICES = {
  singleVision: [
    ['Single vision 1.50', 3900],
    ['Single vision 1.60', 6500],
    ['Single vision 1.67', 9500],
  ],
  progressive: [
    ['Progressive 1.50', 11_900],
    ['Progressive 1.60', 15_900],

    ['Progressive 1.67', 20_900],
  ],
  coatings: [
    ['Anti-reflective coating', 3500],
    ['Blue-light filter', 4500],
    ['Photochromic tint', 7000],
  ],
  counter: [
    ['Eye examination', 4000],
    ['Frame repair', 1500],
    ['Contact lens fitting', 5500],
  ],
} satisfies Record<string, Offer[]>;
