import type { NewShop, newShopSchema } from '@optical-shop/domain/shops';
import type { UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

export type ShopForm = UseFormReturn<z.input<typeof newShopSchema>, unknown, NewShop>;
